import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const ItemForm: ScreenComponent<'Staff/ItemForm'> = () => <Screen>{null}</Screen>;

ItemForm.options = titled('ItemForm');
