import type {GeocodeReply} from '@click-collect/core/entities/place';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {Notice} from '../../../components/Notice';
import {useOnline} from '../../../utils/connection';

interface Props {
    text: string;
    geocode: UseQueryResult<GeocodeReply>;
    hasMatches: boolean;
}

/** Says why the server suggests nothing. */
export function SearchStatus({text, geocode, hasMatches}: Props): ReactNode {
    if (!useOnline()) {
        return <Notice tone="neutral" message="Addresses cannot be looked up offline. Tap a town in the list." />;
    }
    if (geocode.error && !geocode.isFetching) {
        const retry = {title: 'Retry', onPress: () => geocode.refetch()};
        return <Notice tone="warning" title="The search failed" message={geocode.error.message} action={retry} />;
    }
    if (geocode.data?.match === 'none' && !hasMatches) {
        return (
            <Notice
                tone="neutral"
                message={`“${text}” was not recognised. Add a town or a postcode, or tap a town below.`}
            />
        );
    }
    return null;
}
