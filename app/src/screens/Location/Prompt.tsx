import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const LocationPrompt: ScreenComponent<'Location/Prompt'> = () => <Screen>{null}</Screen>;

LocationPrompt.options = titled('Prompt');
