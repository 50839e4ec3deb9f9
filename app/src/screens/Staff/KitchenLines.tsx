import type {OrderLine} from '@click-collect/core/entities/order';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {space} from '../../styles/theme';

/** What goes in the bag, with each option on a line of its own and no prices. */
export function KitchenLines({lines}: {lines: OrderLine[]}): ReactElement {
    return (
        <View style={styles.lines}>
            {lines.map(({qty, name_snapshot, options}, index) => (
                <View key={index}>
                    <Text variant="heading">{`${qty} × ${name_snapshot}`}</Text>
                    {options.map(({id, label}) => (
                        <Text key={id} style={styles.option}>{`• ${label}`}</Text>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({lines: {gap: space.sm}, option: {paddingLeft: space.lg, paddingTop: 2}});
