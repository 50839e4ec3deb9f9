import type {ComponentProps, ReactElement} from 'react';
import {Button} from './Button';
import {Text} from './Text';
import type {Submission} from './useSubmit';

/** Goes in a `Block`. A failure is shown above the button, where the eye already is. */
export function SubmitButton({submit, error, ...button}: Submission & ComponentProps<typeof Button>): ReactElement {
    return (
        <>
            {error && (
                <Text role="alert" color="error">
                    {error.message}
                </Text>
            )}
            <Button onPress={submit} {...button} />
        </>
    );
}
