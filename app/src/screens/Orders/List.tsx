import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const OrderList: ScreenComponent<'Orders/List'> = () => <Screen>{null}</Screen>;

OrderList.options = titled('List');
