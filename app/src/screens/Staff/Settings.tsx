import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Settings: ScreenComponent<'Staff/Settings'> = () => <Screen>{null}</Screen>;

Settings.options = titled('Settings');
