import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Cards: ScreenComponent<'Account/Cards'> = () => <Screen>{null}</Screen>;

Cards.options = titled('Cards');
