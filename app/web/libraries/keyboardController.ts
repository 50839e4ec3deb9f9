// The browser itself shrinks the page above the keyboard and scrolls to the focused field.
import type {PropsWithChildren} from 'react';

export {ScrollView as KeyboardAwareScrollView, View as KeyboardAvoidingView} from 'react-native';

export const KeyboardProvider = ({children}: PropsWithChildren) => children;
