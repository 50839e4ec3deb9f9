import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Password: ScreenComponent<'Account/Password'> = () => <Screen>{null}</Screen>;

Password.options = titled('Password');
