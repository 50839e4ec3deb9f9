import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
    icon: IconName;
    label: string;
    color?: ColorName;
    disabled?: boolean;
    onPress(): void;
}

export function IconButton({icon, label, color = 'primary', ...rest}: Props): ReactElement {
    return (
        <Touchable aria-label={label} style={styles.button} {...rest}>
            <Icon name={icon} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
