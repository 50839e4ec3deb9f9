import type {ReactElement} from 'react';
import {KeyboardAwareScrollView, KeyboardProvider} from 'react-native-keyboard-controller';
import {size} from '../styles/theme';
import {Screen, type ScreenLayout} from './Screen';

/** A screen that scrolls, and keeps the field being typed in, with its error, above the keyboard. */
export function FormScreen({children, ...layout}: ScreenLayout): ReactElement {
    return (
        <KeyboardProvider>
            <Screen {...layout}>
                <KeyboardAwareScrollView
                    bottomOffset={size.row}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode="interactive">
                    {children}
                </KeyboardAwareScrollView>
            </Screen>
        </KeyboardProvider>
    );
}
