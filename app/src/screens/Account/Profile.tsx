import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Profile: ScreenComponent<'Account/Profile'> = () => <Screen>{null}</Screen>;

Profile.options = titled('Profile');
