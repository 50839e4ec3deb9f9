import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const SignInAgain: ScreenComponent<'SignIn/Again'> = () => <Screen>{null}</Screen>;

SignInAgain.options = titled('Again');
