import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Tone, TONES} from '../styles/tones';
import {Text} from './Text';

export function Badge({title, tone = 'info'}: {title: string; tone?: Tone}): ReactElement {
    const {colors} = useTheme().theme;
    const {ground, ink} = TONES[tone];
    return (
        <View style={[styles.badge, {backgroundColor: colors[ground]}]}>
            <Text variant="label" color={ink}>
                {title}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({badge: {paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6}});
