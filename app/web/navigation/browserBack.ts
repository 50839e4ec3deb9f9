import {commands} from './commands';
import {notify, optionsOf, stackOf, type State, topOf, useNavigation} from './state';

const SPARE_ENTRY = 'back';

/** What Android's back button would do, if anything. */
function backAction(state: State): (() => unknown) | undefined {
    const layer = state.layers.findLast(({kind}) => kind !== 'overlay');
    if (!layer) {
        return undefined;
    }
    const screen = topOf(state, layer);
    const componentId = screen.id;
    const {popStackOnPress = true, dismissModalOnPress = true} = optionsOf(state, screen).hardwareBackButton ?? {};
    const askScreen = () =>
        notify(componentId, each => each.navigationButtonPressed?.({componentId, buttonId: 'RNN.hardwareBackButton'}));
    if (stackOf(state, screen.stackId).length > 1) {
        return popStackOnPress ? () => commands.pop(componentId) : askScreen;
    }
    if (layer.kind === 'modal') {
        return dismissModalOnPress ? () => commands.dismissModal(componentId) : askScreen;
    }
    return undefined;
}

function keepSpareEntry() {
    if (history.state !== SPARE_ENTRY && backAction(useNavigation.getState())) {
        history.pushState(SPARE_ENTRY, '');
    }
}

/** The browser's Back button spends a spare history entry, and so goes back in the app instead of leaving it. */
export function followBrowserBack(): void {
    useNavigation.subscribe(keepSpareEntry);
    addEventListener('popstate', () => {
        // Following a link to this page, or going forward, also fires the event.
        if (!location.hash && history.state !== SPARE_ENTRY) {
            backAction(useNavigation.getState())?.();
            keepSpareEntry();
        }
    });
}
