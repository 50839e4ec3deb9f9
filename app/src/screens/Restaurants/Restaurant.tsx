import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Restaurant: ScreenComponent<'Restaurants/Restaurant'> = () => <Screen>{null}</Screen>;

Restaurant.options = titled('Restaurant');
