import {formatEuros} from '@click-collect/core/rules/money';
import type {Movement} from '../../utils/payments/provider';

/** A movement that the database knows of. One that is not `certain` is under way, and may or may not have happened. */
export interface Claim extends Movement {
    certain: boolean;
}

const nameOf = ({kind, key}: Movement) => `${kind} ${key}`;
const amounts = (movements: Movement[]) => new Map(movements.map(one => [nameOf(one), one.amount_cents]));

/**
 * The database records an attempt before the provider acts, and its outcome afterwards. So while a server runs, what
 * the provider listed `before` the database was read must be claimed, and what is certain must be listed `after`.
 */
export function compareBooks(before: Movement[], claims: Claim[], after: Movement[]): string[] {
    const [claimed, moved] = [amounts(claims), amounts(after)];
    const problems: string[] = [];
    for (const claim of claims) {
        if (claim.certain && moved.get(nameOf(claim)) !== claim.amount_cents) {
            problems.push(`The provider has no ${nameOf(claim)} of ${formatEuros(claim.amount_cents)}`);
        }
    }
    const seen = new Set<string>();
    for (const movement of before) {
        const {key, amount_cents} = movement;
        const described = `The provider's ${nameOf(movement)} of ${formatEuros(amount_cents)}`;
        const strayButRefunded =
            !claimed.has(`charge ${key}`) &&
            [`charge ${key}`, `refund ${key}`].every(name => moved.get(name) === amount_cents);
        if (seen.has(nameOf(movement))) {
            problems.push(`${described} was made more than once`);
        } else if (claimed.get(nameOf(movement)) !== amount_cents && !strayButRefunded) {
            problems.push(`${described} matches no order or withdrawal`);
        }
        seen.add(nameOf(movement));
    }
    return problems;
}
