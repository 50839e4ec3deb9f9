import {wallet} from '@click-collect/core/entities/wallet';
import {useQuery} from '@tanstack/react-query';
import {createAccountStore} from '../utils/accountStore';
import {api} from '../utils/http';
import {queryClient} from '../utils/queryClient';

export const walletStore = createAccountStore('wallet', {});

export function useBalance(): number | undefined {
    return useQuery({queryKey: ['wallet'], queryFn: () => api('GET /wallet', wallet), refetchOnMount: 'always'}).data
        ?.balance_cents;
}

export function refreshWallet(): Promise<void> {
    return queryClient.invalidateQueries({queryKey: ['wallet']});
}

export async function resumeTopUp(): Promise<void> {}
