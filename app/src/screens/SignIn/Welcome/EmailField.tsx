import type {ReactElement} from 'react';
import type {Control, FieldPath} from 'react-hook-form';
import type {TextInputProps} from 'react-native';
import {INPUTS} from '../../../components/credentialInputs';
import {FormField} from '../../../components/FormField';

/** The typed address follows its owner from one of Welcome's forms to the next. */
export interface SharedEmail {
    email: string;
    onEmail(typed: string): void;
}

interface Props<Typed extends {email: string}> extends TextInputProps, Pick<SharedEmail, 'onEmail'> {
    control: Control<Typed>;
}

export function EmailField<Typed extends {email: string}>({onEmail, ...rest}: Props<Typed>): ReactElement {
    function share(typed: string): string {
        onEmail(typed);
        return typed;
    }
    return <FormField name={'email' as FieldPath<Typed>} label="E-mail" format={share} {...INPUTS.email} {...rest} />;
}
