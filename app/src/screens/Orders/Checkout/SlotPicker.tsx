import {formatTime, labelSlots} from '@click-collect/core/rules/timeLabels';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Block} from '../../../components/Block';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {Loaded} from '../../../components/Loaded';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Row';
import {space} from '../../../styles/theme';
import type {SlotChoice} from './useSlotChoice';

const SHOWN_AT_FIRST = 8;

export function SlotPicker({
    choice: {query, selected, select},
    locked,
}: {
    choice: SlotChoice;
    locked: boolean;
}): ReactElement {
    const [shown, setShown] = useState(SHOWN_AT_FIRST);
    return (
        <Loaded query={query} skeletonRows={1}>
            {({slots, now}) =>
                slots.length === 0 ? (
                    <Row icon="clock" title="None on offer" />
                ) : (
                    <Block style={styles.block}>
                        <View role="radiogroup" aria-label="Pickup time" style={styles.grid}>
                            {labelSlots(slots, now)
                                .filter(({instant}, index) => index < shown || instant === selected)
                                .map(({instant, time, note}) => (
                                    <Chip
                                        key={instant}
                                        role="radio"
                                        title={time}
                                        note={note}
                                        checked={instant === selected}
                                        disabled={locked}
                                        onPress={() => select(instant)}
                                    />
                                ))}
                        </View>
                        {slots.length > shown && (
                            <Button kind="clear" title="Later times" onPress={() => setShown(Infinity)} />
                        )}
                    </Block>
                )
            }
        </Loaded>
    );
}

/** Says why there is no time to pay for, and offers the next slot in one tap when the chosen one has gone. */
export function SlotNotice({choice: {query, lost, select}}: {choice: SlotChoice}): ReactNode {
    if (!query.data) {
        return null;
    }
    const {slots, paused} = query.data;
    if (slots.length === 0) {
        const message = paused
            ? 'This restaurant has paused orders. Your cart is kept for when it resumes.'
            : 'No pickup times left today';
        return <Notice tone="warning" icon="clock" message={message} />;
    }
    const next = lost && (slots.find(slot => Date.parse(slot) > Date.parse(lost)) ?? slots.at(-1));
    return (
        !!next && (
            <Notice
                tone="warning"
                icon="clock"
                message={`${formatTime(lost)} is no longer available. Pick another time.`}
                action={{title: `Take ${formatTime(next)}`, onPress: () => select(next)}}
            />
        )
    );
}

const styles = StyleSheet.create({
    block: {gap: space.xs, paddingBottom: space.sm},
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingBottom: space.xs},
});
