import {useTheme} from '@rneui/themed';
import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {StyleSheet, Switch} from 'react-native';
import {showFailure} from '../../utils/navigation/overlays';

interface Props {
    label: string;
    value: boolean;
    save(value: boolean): Promise<void>;
}

/** A switch that follows the tap at once, and goes back if the server does not. */
export function Toggle({label, value, save}: Props): ReactElement {
    const {colors} = useTheme().theme;
    const {mutate, isPending, variables} = useMutation({scope: {id: label}, mutationFn: save, onError: showFailure});
    return (
        <Switch
            aria-label={label}
            value={isPending ? variables : value}
            onValueChange={wanted => mutate(wanted)}
            trackColor={{true: colors.primary, false: colors.outline}}
            thumbColor={colors.onInfo}
            style={styles.toggle}
        />
    );
}

const styles = StyleSheet.create({toggle: {height: 31}});
