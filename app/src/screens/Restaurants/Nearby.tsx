import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Nearby: ScreenComponent<'Restaurants/Nearby'> = () => <Screen>{null}</Screen>;

Nearby.options = titled('Nearby');
