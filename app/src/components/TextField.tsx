import {makeStyles, useTheme} from '@rneui/themed';
import type {ReactElement, Ref} from 'react';
import {type StyleProp, TextInput, type TextInputProps, View, type ViewStyle} from 'react-native';
import {size, space, typeScale} from '../styles/theme';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
    label: string;
    error?: string;
    containerStyle?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
}

export function TextField({label, error, containerStyle, style, ...input}: TextFieldProps): ReactElement {
    const styles = useStyles();
    const {colors} = useTheme().theme;
    return (
        <View style={[styles.field, containerStyle]}>
            <Text variant="label" color="muted" aria-hidden>
                {label}
            </Text>
            <TextInput
                aria-label={label}
                placeholderTextColor={colors.muted}
                style={[styles.input, !!error && styles.invalid, style]}
                {...input}
            />
            {!!error && (
                <Text role="alert" variant="detail" color="error">
                    {error}
                </Text>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: space.xs},
    input: {
        ...typeScale.body,
        minHeight: 48,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderWidth: 1,
        borderRadius: size.radius,
        borderColor: colors.outline,
        color: colors.text,
        backgroundColor: colors.background,
    },
    invalid: {borderColor: colors.error, borderWidth: 2},
}));
