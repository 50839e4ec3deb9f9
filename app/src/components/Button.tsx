import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {size, space} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
    title: string;
    kind?: 'solid' | 'outline' | 'clear';
    destructive?: boolean;
    icon?: IconName;
    busy?: boolean;
}

export function Button({
    title,
    kind = 'solid',
    destructive,
    icon,
    busy,
    disabled,
    style,
    ...rest
}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const accent = destructive ? 'error' : 'primary';
    const ink = kind === 'solid' ? 'onPrimary' : accent;
    const look = {
        backgroundColor: kind === 'solid' ? colors[accent] : 'transparent',
        borderColor: kind === 'clear' ? 'transparent' : colors[accent],
    };
    return (
        <Touchable aria-busy={busy} disabled={disabled || busy} style={[styles.button, look, style]} {...rest}>
            {busy ? (
                <ActivityIndicator color={colors[ink]} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={16} color={ink} />
            )}
            <Text variant="strong" color={ink} centered style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingVertical: space.sm,
        paddingHorizontal: space.lg,
        borderRadius: size.radius,
        borderWidth: 1,
    },
    title: {flexShrink: 1},
});
