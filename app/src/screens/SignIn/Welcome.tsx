import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Welcome: ScreenComponent<'SignIn/Welcome'> = () => <Screen>{null}</Screen>;

Welcome.options = titled('Welcome');
