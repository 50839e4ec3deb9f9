import type {ImageRequireSource} from 'react-native';
import {type Layout, Navigation} from 'react-native-navigation';
import account from '../../../assets/icons/account.png';
import board from '../../../assets/icons/board.png';
import collect from '../../../assets/icons/collect.png';
import favourites from '../../../assets/icons/favourites.png';
import menu from '../../../assets/icons/menu.png';
import nearby from '../../../assets/icons/nearby.png';
import orders from '../../../assets/icons/orders.png';
import settings from '../../../assets/icons/settings.png';
import {barColor} from '../../styles/theme';
import {type Destination, layoutOf} from './commands';
import type {ScreenName} from './screenProps';

/** The first screen of a tab has its name as its component id. */
type Tab = [screen: ScreenName, text: string, icon: ImageRequireSource];

const CUSTOMER_TABS: Tab[] = [
    ['Restaurants/Nearby', 'Nearby', nearby],
    ['Restaurants/Favourites', 'Favourites', favourites],
    ['Orders/List', 'Orders', orders],
    ['Account/Overview', 'Account', account],
];

const STAFF_TABS: Tab[] = [
    ['Staff/Board', 'Board', board],
    ['Staff/Collect', 'Collect', collect],
    ['Staff/Menu', 'Menu', menu],
    ['Staff/Settings', 'Settings', settings],
];

async function setRoot(root: Layout): Promise<void> {
    await Navigation.dismissAllModals();
    await Navigation.setRoot({root});
}

function showTabs(tabs: Tab[]): Promise<void> {
    const children = tabs.map(([name, text, icon]) => ({
        stack: {children: [{component: {id: name, name}}], options: {bottomTab: {text, icon}}},
    }));
    return setRoot({bottomTabs: {children}});
}

export function showScreenAsRoot(...destination: Destination): Promise<void> {
    return setRoot({stack: {children: [layoutOf(destination)]}});
}

export const showCustomerRoot = (): Promise<void> => showTabs(CUSTOMER_TABS);

export const showStaffRoot = (): Promise<void> => showTabs(STAFF_TABS);

export function showBootRoot(): void {
    const [background, text, muted, primary] = (['background', 'text', 'muted', 'primary'] as const).map(barColor);
    Navigation.setDefaultOptions({
        layout: {componentBackgroundColor: barColor('page')},
        topBar: {
            background: {color: background},
            title: {color: text},
            backButton: {color: primary, showTitle: false},
            leftButtonColor: primary,
            rightButtonColor: primary,
        },
        bottomTabs: {backgroundColor: background, titleDisplayMode: 'alwaysShow'},
        bottomTab: {iconColor: muted, textColor: muted, selectedIconColor: primary, selectedTextColor: primary},
    });
    void Navigation.setRoot({root: layoutOf(['Boot'])});
}

export function setTabBadge(tab: ScreenName, count: number): void {
    Navigation.mergeOptions(tab, {bottomTab: {badge: count > 0 ? String(count) : ''}});
}

/** Goes to a customer's tab from anywhere, with every tab back at its first screen, then pushes a screen if given. */
export async function showCustomerTab(tab: ScreenName, destination?: Destination): Promise<void> {
    await Navigation.dismissAllModals();
    // Android rejects when there is nothing to pop.
    await Promise.allSettled(CUSTOMER_TABS.map(([name]) => Navigation.popToRoot(name)));
    Navigation.mergeOptions(tab, {bottomTabs: {currentTabIndex: CUSTOMER_TABS.findIndex(([name]) => name === tab)}});
    if (destination) {
        await Navigation.push(tab, layoutOf(destination));
    }
}
