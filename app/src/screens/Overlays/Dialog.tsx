import {makeStyles} from '@rneui/themed';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform, ScrollView, View} from 'react-native';
import {Block} from '../../components/Block';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {useHasSettled} from '../../components/useHasSettled';
import {size, space} from '../../styles/theme';
import {dismissOverlay} from '../../utils/navigation/overlays';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Dialog: ScreenComponent<'Overlays/Dialog'> = ({
    componentId,
    title,
    message,
    choices,
    dismissLabel,
    onAnswer,
}) => {
    const styles = useStyles();
    const hasSettled = useHasSettled();

    function answer(index: number | null): void {
        dismissOverlay(componentId);
        onAnswer(index);
    }

    const onAndroidBack = useEffectEvent(() => answer(null));
    useEffect(() => {
        if (Platform.OS === 'android') {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => (onAndroidBack(), true));
            return () => subscription.remove();
        }
    }, []);

    return (
        <View style={styles.scrim}>
            <ScrollView role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
                <Block>
                    <Text role="heading" variant="heading">
                        {title}
                    </Text>
                    {!!message && <Text color="muted">{message}</Text>}
                    {choices.map(({label, destructive}, index) => (
                        <Button
                            key={label}
                            title={label}
                            kind={choices.length > 1 ? 'outline' : 'solid'}
                            destructive={destructive}
                            disabled={!hasSettled}
                            onPress={() => answer(index)}
                        />
                    ))}
                    <Button title={dismissLabel} kind="clear" onPress={() => answer(null)} />
                </Block>
            </ScrollView>
        </View>
    );
};

const useStyles = makeStyles(({colors}) => ({
    scrim: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl, backgroundColor: colors.scrim},
    dialog: {
        flexGrow: 0,
        width: '100%',
        maxWidth: 380,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: size.radius,
        backgroundColor: colors.background,
    },
}));
