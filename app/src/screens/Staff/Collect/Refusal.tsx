import type {ReactElement} from 'react';
import {Notice} from '../../../components/Notice';
import type {ApiError} from '../../../utils/http';

const ADVICE: Partial<Record<ApiError['code'], string>> = {
    code_mismatch: 'Check it on the customer’s phone.',
    invalid_request: 'Ask for the code on the order’s page in the app.',
    not_found: 'Check the restaurant’s name on the customer’s phone.',
};

export function Refusal({error, onRetry}: {error: ApiError; onRetry(): void}): ReactElement {
    if (!error.isRefusal) {
        return (
            <Notice
                tone="warning"
                title={error.message}
                message="Try again. If it then says “Already collected”, this try went through."
                action={{title: 'Retry', onPress: onRetry}}
            />
        );
    }
    const title = error.code === 'not_found' ? 'This order is not for this restaurant' : error.message;
    return <Notice tone="error" title={title} message={ADVICE[error.code] ?? 'Hand nothing over.'} />;
}
