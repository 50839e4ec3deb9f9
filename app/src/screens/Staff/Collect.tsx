import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Collect: ScreenComponent<'Staff/Collect'> = () => <Screen>{null}</Screen>;

Collect.options = titled('Collect');
