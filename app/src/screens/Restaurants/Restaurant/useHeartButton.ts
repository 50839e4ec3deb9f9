import type {Restaurant} from '@click-collect/core/entities/restaurant';
import {useEffect} from 'react';
import {Navigation} from 'react-native-navigation';
import filledHeart from '../../../../assets/icons/heart-filled.png';
import heart from '../../../../assets/icons/heart.png';
import {useHeart} from '../../../services/favourites';
import {useTopBarButtons} from '../../../utils/navigation/hooks';

export function useHeartButton(componentId: string, restaurant: Restaurant): void {
    const {isFavourite, toggle} = useHeart(restaurant);
    useTopBarButtons(componentId, {heart: toggle});
    useEffect(() => {
        const look = isFavourite
            ? {icon: filledHeart, accessibilityLabel: 'Remove from favourites'}
            : {icon: heart, accessibilityLabel: 'Add to favourites'};
        Navigation.mergeOptions(componentId, {topBar: {rightButtons: [{id: 'heart', ...look}]}});
    }, [componentId, isFavourite]);
}
