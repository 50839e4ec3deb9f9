import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const ItemSheet: ScreenComponent<'Restaurants/ItemSheet'> = () => <Screen>{null}</Screen>;

ItemSheet.options = titled('ItemSheet');
