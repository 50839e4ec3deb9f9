import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/** Draws the mask itself, which for a skeleton is its grey bones. */
export default function MaskedView({maskElement, style}: ViewProps & {maskElement: ReactNode}) {
    return <View style={style}>{maskElement}</View>;
}
