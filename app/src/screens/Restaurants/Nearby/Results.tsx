import type {Point} from '@click-collect/core/entities/place';
import {type ReactElement, useEffect, useState} from 'react';
import {Navigation} from 'react-native-navigation';
import {EmptyBox} from '../../../components/EmptyBox';
import {RestaurantList, type RestaurantListProps} from '../../../components/RestaurantList';
import {useTopBarButtons} from '../../../utils/navigation/hooks';
import {FilterBar, NO_FILTERS, passes} from './FilterBar';
import {RestaurantMap} from './RestaurantMap';

const VIEW_BUTTON = 'view';

function useMapToggle(componentId: string): [showsMap: boolean, toggle: () => void] {
    const [showsMap, setShowsMap] = useState(false);
    const toggle = (): void => setShowsMap(!showsMap);
    useTopBarButtons(componentId, {[VIEW_BUTTON]: toggle});
    useEffect(() => {
        const rightButtons = [{id: VIEW_BUTTON, text: showsMap ? 'List' : 'Map'}];
        Navigation.mergeOptions(componentId, {topBar: {rightButtons}});
        return () => Navigation.mergeOptions(componentId, {topBar: {rightButtons: []}});
    }, [componentId, showsMap]);
    return [showsMap, toggle];
}

export function Results({restaurants, from, ...source}: RestaurantListProps & {from: Point}): ReactElement {
    const [filters, setFilters] = useState(NO_FILTERS);
    const [showsMap, toggleMap] = useMapToggle(source.componentId);
    const shown = restaurants.filter(({item}) => passes(item, filters));
    const clear = {title: 'Clear filters', onPress: () => setFilters(NO_FILTERS)};
    return (
        <>
            <FilterBar restaurants={restaurants.map(({item}) => item)} filters={filters} onChange={setFilters} />
            {showsMap && shown.length > 0 ? (
                <RestaurantMap
                    {...source}
                    key={JSON.stringify(from)}
                    restaurants={shown}
                    from={from}
                    onShowList={toggleMap}
                />
            ) : (
                <RestaurantList
                    {...source}
                    key={JSON.stringify([from, filters])}
                    restaurants={shown}
                    empty={<EmptyBox icon="filter" title="No restaurants match" action={clear} />}
                />
            )}
        </>
    );
}
