import type {ReactElement} from 'react';
import {Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {size} from '../styles/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** Under everything that can be tapped: large enough for a thumb, and shows that it was pressed. */
export function Touchable({style, ...rest}: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            style={({pressed}) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    target: {minHeight: size.touch, minWidth: size.touch, justifyContent: 'center'},
    dimmed: {opacity: 0.5},
});
