import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Favourites: ScreenComponent<'Restaurants/Favourites'> = () => <Screen>{null}</Screen>;

Favourites.options = titled('Favourites');
