import {type SignedIn, signedIn} from '@click-collect/core/entities/account';
import * as Keychain from 'react-native-keychain';

export async function readSignIn(): Promise<SignedIn | null> {
    const entry = await Keychain.getGenericPassword();
    return entry ? signedIn.parse(JSON.parse(entry.password)) : null;
}

export async function writeSignIn(value: SignedIn): Promise<void> {
    await Keychain.setGenericPassword(value.profile.id, JSON.stringify(value));
}

export async function eraseSignIn(): Promise<void> {
    await Keychain.resetGenericPassword();
}
