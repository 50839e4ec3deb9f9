import {serviceArea} from '@click-collect/core/entities/place';
import {api} from '../utils/http';
import {queryClient} from '../utils/queryClient';

export function prefetchTowns(): Promise<void> {
    return queryClient.prefetchQuery({queryKey: ['towns'], queryFn: () => api('GET /service-area', serviceArea)});
}
