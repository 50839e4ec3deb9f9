import type {Order} from '@click-collect/core/entities/order';
import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {allowedSteps, useOrderSteps} from '../../../services/orderSteps';
import {space} from '../../../styles/theme';
import {useOnline} from '../../../utils/connection';

const SETTLING_MS = 500;

interface Props {
    order: Order;
    now: number;
    position: number;
}

/** Give it a new `key` when the order or its status changes. */
export function StepButtons({order, now, position}: Props): ReactElement {
    const {underWay, take} = useOrderSteps(order);
    const online = useOnline();

    // A button that has just come under the finger must not take a tap that was meant for the one before.
    const [settledAt, setSettledAt] = useState<number>();
    useEffect(() => {
        const timer = setTimeout(() => setSettledAt(position), SETTLING_MS);
        return () => clearTimeout(timer);
    }, [position]);

    const steps = allowedSteps(order, now);
    if (steps.length === 0) {
        return (
            <Text variant="detail" color="muted">
                Hand it over from the Collect tab.
            </Text>
        );
    }
    return (
        <View style={styles.buttons}>
            {steps.map(step => (
                <Button
                    key={step.action}
                    title={step.label}
                    {...(step.warning
                        ? {kind: 'outline', destructive: true, style: styles.ending}
                        : {icon: 'arrow-right', style: styles.forward})}
                    busy={step === underWay}
                    disabled={!online || !!underWay || settledAt !== position}
                    onPress={() => take(step)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
    ending: {flexGrow: 1, paddingHorizontal: space.sm},
    forward: {flexGrow: 4, paddingHorizontal: space.sm},
});
