import {useColorScheme} from 'react-native';
import type {Color} from 'react-native-navigation';

/** Turns an option's colour, which may be `{light, dark}`, into the one to show now. */
export function useColour(): (colour: Color | undefined) => string | undefined {
    const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    return colour => (typeof colour === 'string' ? colour : Object(colour)[scheme]);
}
