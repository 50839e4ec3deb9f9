import {Fragment} from 'react';
import {Screen} from '../../../components/Screen';
import {refreshNearby, searchPoint} from '../../../services/nearby';
import {locationStore} from '../../../services/savedLocation';
import {useTowns} from '../../../services/towns';
import {titled} from '../../../utils/navigation/commands';
import {useIsVisible, useOnAppear} from '../../../utils/navigation/hooks';
import type {ScreenComponent} from '../../../utils/navigation/screenProps';
import {Around} from './Around';
import {PlaceRow} from './PlaceRow';
import {Unserved} from './Unserved';

export const Nearby: ScreenComponent<'Restaurants/Nearby'> = ({componentId}) => {
    const location = locationStore.use(state => state.location);
    const towns = useTowns();
    const isVisible = useIsVisible(componentId);
    useOnAppear(componentId, refreshNearby);
    if (!location) {
        return null;
    }

    const from = searchPoint(location, towns.data ?? []);
    return (
        <Screen>
            <PlaceRow location={location} />
            {/* A new place starts at the top with no filter, so that choosing a town always leads to its list. */}
            <Fragment key={location.label}>
                {from ? <Around {...{componentId, location, from, isVisible}} /> : <Unserved location={location} />}
            </Fragment>
        </Screen>
    );
};

Nearby.options = titled('Nearby');
