import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {size, space} from '../styles/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    title: string;
    note?: string | null;
    role: 'radio' | 'checkbox';
    checked: boolean;
    disabled?: boolean;
    onPress(): void;
}

export function Chip({title, note, checked, ...rest}: Props): ReactElement {
    const styles = useStyles();
    const color = checked ? 'onPrimary' : 'text';
    return (
        <Touchable aria-checked={checked} style={[styles.chip, checked && styles.checked]} {...rest}>
            <Text variant={checked ? 'strong' : 'body'} color={color} centered>
                {title}
            </Text>
            {!!note && (
                <Text variant="detail" color={color} centered>
                    {note}
                </Text>
            )}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    chip: {
        minWidth: 80,
        paddingHorizontal: space.lg,
        paddingVertical: space.xs,
        borderRadius: size.radius,
        backgroundColor: colors.fill,
    },
    checked: {backgroundColor: colors.primary},
}));
