import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';

interface Props extends Omit<RowProps, 'role' | 'trailing'> {
    role: 'radio' | 'checkbox';
    checked: boolean;
}

export function ChoiceRow({checked, ...rest}: Props): ReactElement {
    const styles = useStyles();
    const mark = (
        <View style={[styles.mark, rest.role === 'radio' && styles.round, checked && styles.checked]}>
            {checked && <Icon name="check" size={12} color="onPrimary" />}
        </View>
    );
    return <Row aria-checked={checked} trailing={mark} {...rest} />;
}

const useStyles = makeStyles(({colors}) => ({
    mark: {
        width: 24,
        height: 24,
        borderRadius: 6,
        borderWidth: 2,
        borderColor: colors.outline,
        alignItems: 'center',
        justifyContent: 'center',
    },
    round: {borderRadius: 12},
    checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
