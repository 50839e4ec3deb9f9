import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const MenuEditor: ScreenComponent<'Staff/Menu'> = () => <Screen>{null}</Screen>;

MenuEditor.options = titled('Menu');
