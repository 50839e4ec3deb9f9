import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Hours: ScreenComponent<'Staff/Hours'> = () => <Screen>{null}</Screen>;

Hours.options = titled('Hours');
