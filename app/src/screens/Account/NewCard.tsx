import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const NewCard: ScreenComponent<'Account/NewCard'> = () => <Screen>{null}</Screen>;

NewCard.options = titled('NewCard');
