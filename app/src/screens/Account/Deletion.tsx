import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Deletion: ScreenComponent<'Account/Deletion'> = () => <Screen>{null}</Screen>;

Deletion.options = titled('Deletion');
