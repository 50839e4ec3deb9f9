import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const AccountOverview: ScreenComponent<'Account/Overview'> = () => <Screen>{null}</Screen>;

AccountOverview.options = titled('Overview');
