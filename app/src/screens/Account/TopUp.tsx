import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const TopUp: ScreenComponent<'Account/TopUp'> = () => <Screen>{null}</Screen>;

TopUp.options = titled('TopUp');
