import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Checkout: ScreenComponent<'Orders/Checkout'> = () => <Screen>{null}</Screen>;

Checkout.options = titled('Checkout');
