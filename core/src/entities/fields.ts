import {z} from 'zod';

export const id = z.uuid('Not a valid id').toLowerCase();

const TIME_RULE = 'Expected a time such as 2027-01-12T21:45:00+01:00';

export const instant = z.union(
    [
        z.iso.datetime({offset: true, error: TIME_RULE}),
        z.iso.datetime({offset: true, precision: z.TimePrecision.Minute, error: TIME_RULE}),
    ],
    TIME_RULE,
);

export const cents = z.int();

// PostgreSQL cannot store NUL, and the other control characters would act on the operator's terminal.
const PRINTABLE = /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u;

/** Text typed by a person, which may be empty. */
export function optionalText(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, {error: `Use at most ${maxLength} characters`, abort: true})
        .regex(PRINTABLE, 'Control characters are not allowed');
}

export function requiredText(maxLength: number): z.ZodString {
    return optionalText(maxLength).min(1, 'This cannot be empty');
}

/** Some of the fields. With none, the sender has misspelt them, and must not think that the change was made. */
export function someOf<Change extends z.ZodObject>(optionalFields: Change): Change {
    const rule = `Send at least one of ${Object.keys(optionalFields.shape).join(', ')}`;
    return optionalFields.refine(change => Object.keys(change).length > 0, rule);
}

export const idParams = z.object({id});

export const idempotencyKey = z
    .string('Send an Idempotency-Key')
    .regex(/^[\x20-\x7e]{1,255}$/, 'A key is 1 to 255 printable ASCII characters');

export const idempotencyHeaders = z.looseObject({'idempotency-key': idempotencyKey});

export const pageQuery = z.object({
    limit: z.coerce.number().int().min(1).max(200).default(50),
    /** The `next_cursor` of the page before. */
    cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'Not a cursor from this server')
        .optional(),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const nextCursor = z.string().nullable();
