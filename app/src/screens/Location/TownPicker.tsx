import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const TownPicker: ScreenComponent<'Location/TownPicker'> = () => <Screen>{null}</Screen>;

TownPicker.options = titled('TownPicker');
