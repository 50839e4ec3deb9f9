import {cardList, type CardSummary, type SavedCard} from '@click-collect/core/entities/card';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {api} from '../utils/http';
import {queryClient} from '../utils/queryClient';

const queryKey = ['cards'];

export function useCards(): UseQueryResult<SavedCard[]> {
    return useQuery({queryKey, queryFn: async () => (await api('GET /cards', cardList)).cards});
}

export function refreshCards(): Promise<void> {
    return queryClient.invalidateQueries({queryKey});
}

/** "Visa •••• 4242" */
export function cardName({brand, last4}: CardSummary): string {
    return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} •••• ${last4}`;
}
