import {Screen} from '../../components/Screen';
import {titled} from '../../utils/navigation/commands';
import type {ScreenComponent} from '../../utils/navigation/screenProps';

export const Board: ScreenComponent<'Staff/Board'> = () => <Screen>{null}</Screen>;

Board.options = titled('Board');
