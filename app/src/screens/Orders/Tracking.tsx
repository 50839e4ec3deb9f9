import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Tracking: ScreenComponent<'Orders/Tracking'> = () => <Screen>{null}</Screen>;

Tracking.options = titled('Tracking');
