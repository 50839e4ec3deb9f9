import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const CategoryForm: ScreenComponent<'Staff/CategoryForm'> = () => <Screen>{null}</Screen>;

CategoryForm.options = titled('CategoryForm');
