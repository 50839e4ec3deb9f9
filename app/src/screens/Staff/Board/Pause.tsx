import {type ReactNode, useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import {Notice} from '../../../components/Notice';
import {changeRestaurant, useOwnMenu} from '../../../services/ownRestaurant';
import {useTopBarButtons} from '../../../utils/navigation/hooks';
import {showFailure} from '../../../utils/navigation/overlays';

const setPaused = (paused: boolean): unknown => changeRestaurant({paused}).catch(showFailure);

/** Pause is in the top bar and Resume in a notice, so that a double tap cannot undo itself. */
export function Pause({componentId}: {componentId: string}): ReactNode {
    const paused = useOwnMenu().data?.restaurant.paused;

    useTopBarButtons(componentId, {pause: () => setPaused(true)});
    useEffect(() => {
        const rightButtons = paused ? [] : [{id: 'pause', text: 'Pause orders'}];
        Navigation.mergeOptions(componentId, {topBar: {rightButtons}});
    }, [componentId, paused]);

    return (
        paused && (
            <Notice
                tone="warning"
                icon="pause"
                title="Orders are paused"
                message="Customers cannot order. Paid orders still stand."
                action={{title: 'Resume', onPress: () => setPaused(false)}}
            />
        )
    );
}
