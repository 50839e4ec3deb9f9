import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Wallet: ScreenComponent<'Account/Wallet'> = () => <Screen>{null}</Screen>;

Wallet.options = titled('Wallet');
