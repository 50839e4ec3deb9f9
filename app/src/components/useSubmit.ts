import type {FieldPath, FieldValues, UseFormReturn} from 'react-hook-form';
import type {ApiError} from '../utils/http';

export interface Submission {
    submit(): void;
    busy: boolean;
    /** Why the last try failed, unless that is shown beside a field. */
    error?: string;
}

/** Checks a form and saves it. No mutation is used, as its cache would hold the passwords and card numbers. */
export function useSubmit<Typed extends FieldValues, Parsed>(
    {handleSubmit, setError, formState}: UseFormReturn<Typed, unknown, Parsed>,
    save: (values: Parsed) => Promise<unknown>,
    fieldOfRefusal: Partial<Record<ApiError['code'], FieldPath<Typed>>> = {},
): Submission {
    const busy = formState.isSubmitting;
    const send = handleSubmit(values =>
        save(values).catch(({code, message}: ApiError) => setError(fieldOfRefusal[code] ?? 'root', {message})),
    );
    return {submit: () => busy || send(), busy, error: formState.errors.root?.message};
}
