import {hash, verify} from '@node-rs/argon2';

// Keyboards differ in how they encode an accented letter.
const NORMAL_FORM = 'NFKC';

/** Argon2id, at the library's default cost, which is OWASP's. */
export function hashPassword(password: string): Promise<string> {
    return hash(password.normalize(NORMAL_FORM));
}

/** Takes as long when there is no hash to match. */
export function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    return passwordHash ? verify(passwordHash, password.normalize(NORMAL_FORM)) : hash(password).then(() => false);
}
