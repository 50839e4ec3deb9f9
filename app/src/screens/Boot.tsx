import {useEffect} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {resumeSession} from '../services/session';
import type {ScreenComponent} from '../utils/navigation/screenProps';

export const Boot: ScreenComponent<'Boot'> = () => {
    useEffect(() => void resumeSession(), []);
    return (
        <View style={styles.centre}>
            <ActivityIndicator size="large" aria-label="Loading" />
        </View>
    );
};

const styles = StyleSheet.create({centre: {flex: 1, alignItems: 'center', justifyContent: 'center'}});
