import type {MenuCategory, MenuItem} from '@click-collect/core/entities/menu';
import type {NavigationFunctionComponent} from 'react-native-navigation';

type None = Record<never, never>;

export interface DialogChoice {
    label: string;
    destructive?: boolean;
}

/** Every screen, and the props that it is opened with. */
export interface ScreenProps {
    Boot: None;
    'SignIn/Welcome': {reason?: string};
    'SignIn/Again': {onSignedIn(): void};

    'Location/Prompt': None;
    'Location/TownPicker': {reason?: string};

    'Restaurants/Nearby': None;
    'Restaurants/Favourites': None;
    'Restaurants/Restaurant': {restaurantId: string; name: string};
    'Restaurants/ItemSheet': {restaurant: {id: string; name: string}; item: MenuItem};

    'Orders/Checkout': None;
    'Orders/List': None;
    'Orders/Tracking': {orderId: string};

    'Account/Overview': None;
    'Account/Profile': None;
    'Account/Password': None;
    'Account/Cards': None;
    'Account/NewCard': None;
    'Account/Deletion': None;
    'Account/Wallet': None;
    'Account/TopUp': {shortByCents?: number};

    'Staff/Board': None;
    'Staff/Collect': None;
    'Staff/Menu': None;
    'Staff/CategoryForm': {category?: MenuCategory};
    'Staff/ItemForm': {categoryId: string; item?: MenuItem};
    'Staff/Settings': None;
    'Staff/Hours': {weekday: number};

    'Overlays/Dialog': {
        title: string;
        message?: string;
        choices: DialogChoice[];
        dismissLabel: string;
        onAnswer(index: number | null): void;
    };
    'Overlays/Toast': {title: string; message?: string; onPress?(): void};
}

export type ScreenName = keyof ScreenProps;

export type ScreenComponent<Name extends ScreenName> = NavigationFunctionComponent<ScreenProps[Name]>;
