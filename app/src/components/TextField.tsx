import {makeStyles, useTheme} from '@rneui/themed';
import {type ReactElement, type Ref, useState} from 'react';
import {TextInput, type TextInputProps, useWindowDimensions, View} from 'react-native';
import {size, space, typeScale} from '../styles/theme';
import {IconButton} from './IconButton';
import {Text} from './Text';

export interface TextFieldProps extends TextInputProps {
    label: string;
    error?: string;
    /** In a row that wraps: the width that it needs at the normal text size. */
    basis?: number;
    ref?: Ref<TextInput>;
}

export function TextField({label, error, basis, style, secureTextEntry, ...input}: TextFieldProps): ReactElement {
    const [isRevealed, setIsRevealed] = useState(false);
    const styles = useStyles();
    const {colors} = useTheme().theme;
    const {fontScale} = useWindowDimensions();
    return (
        <View style={[styles.field, !!basis && {flexGrow: basis, flexShrink: 1, flexBasis: basis * fontScale}]}>
            <Text variant="label" color="muted" aria-hidden>
                {label}
            </Text>
            <View style={styles.box}>
                <TextInput
                    aria-label={label}
                    placeholderTextColor={colors.muted}
                    secureTextEntry={secureTextEntry && !isRevealed}
                    style={[
                        styles.input,
                        input.multiline && styles.tall,
                        secureTextEntry && styles.secret,
                        !!error && styles.invalid,
                        style,
                    ]}
                    {...input}
                />
                {secureTextEntry && (
                    <View style={styles.eye}>
                        <IconButton
                            icon={isRevealed ? 'eye-slash' : 'eye'}
                            label={isRevealed ? 'Hide characters' : 'Show characters'}
                            color="muted"
                            onPress={() => setIsRevealed(!isRevealed)}
                        />
                    </View>
                )}
            </View>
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
    tall: {minHeight: 96, textAlignVertical: 'top'},
    box: {justifyContent: 'center'},
    secret: {paddingRight: size.touch},
    eye: {position: 'absolute', right: 0},
    invalid: {borderColor: colors.error, borderWidth: 2},
}));
