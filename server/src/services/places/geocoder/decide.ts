import type {GeocodeReply} from '@click-collect/core/entities/place';
import type {Entry} from './gazetteer';
import {Form} from './names';
import type {Reading} from './readings';
import {overlap} from './spans';
import {OFFERED_WITHIN, SURE_LEAD} from './weights';

const MAX_PLACES = 10;

function byRank(a: Reading, b: Reading): number {
    return (
        a.score - b.score ||
        Number(b.entry.covered) - Number(a.entry.covered) ||
        b.entry.town.population - a.entry.town.population
    );
}

/** Many towns have a "Jardin Public": beside another town's name, it is not the area's. */
function withoutStrayDistricts(readings: Reading[]): Reading[] {
    const namedTowns = readings.filter(({entry, exact, form}) => !entry.district && exact && form === Form.full);
    const isStray = ({entry, span}: Reading): boolean =>
        namedTowns.some(named => named.entry.town.code !== entry.town.code && !overlap(named.span, span));
    return readings.filter(reading => !reading.entry.district || !isStray(reading));
}

function leadNeeded(best: Reading, rival: Reading): number {
    if (rival.entry.town.code === best.entry.town.code) {
        return best.entry.district && rival.entry.district ? SURE_LEAD.overHomonym : 0;
    }
    if (!overlap(best.span, rival.span)) {
        return SURE_LEAD.overOtherWords;
    }
    if (!best.exact || (best.entry.district && rival.exact && rival.form !== Form.tail)) {
        return SURE_LEAD.whenMisspelt;
    }
    const isPartOfDistrict = rival.entry.district && rival.form !== null && rival.form >= Form.short;
    return rival.entry.covered && !best.entry.covered && !isPartOfDistrict
        ? SURE_LEAD.overCoveredTown
        : SURE_LEAD.overHomonym;
}

export function decide(readings: Reading[]): {match: GeocodeReply['match']; entries: Entry[]} {
    const ranked = withoutStrayDistricts(readings).sort(byRank);
    const best = ranked[0];
    if (!best) {
        return {match: 'none', entries: []};
    }
    const close = ranked.filter(({score}) => score - best.score <= OFFERED_WITHIN);
    const isContested = close.some(
        rival => rival.entry !== best.entry && rival.score - best.score < leadNeeded(best, rival),
    );
    return {
        match: best.doubtful || isContested ? 'choice' : 'town',
        entries: [...new Set(close.map(({entry}) => entry))].slice(0, MAX_PLACES),
    };
}
