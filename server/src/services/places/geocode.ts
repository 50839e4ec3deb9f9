import type {GeocodeReply, Place} from '@click-collect/core/entities/place';
import {type Town, townList} from '../../utils/townList';
import type {Area} from './areaStore';
import {decide} from './geocoder/decide';
import {type Entry, gazetteerOf} from './geocoder/gazetteer';
import {readingsIn} from './geocoder/readings';

/** A covered town's postcode is familiar to its users; for any other, the department says more. */
export function townLabel({name, postcodes, department}: Town, covered: boolean): string {
    const postcode = postcodes.length === 1 ? postcodes[0] : postcodes.find(code => code.endsWith('000'));
    const departmentName = department && !(covered && postcode) && townList().departments[department];
    const where = [postcode, departmentName].filter(part => part && part !== name);
    return where.length > 0 ? `${name} (${where.join(', ')})` : name;
}

function placeOf({town, district, covered, centre}: Entry): Place {
    return {
        code: town.code,
        kind: district ? 'district' : 'town',
        name: district ?? town.name,
        label: district ? `${district}, ${town.name}` : townLabel(town, covered),
        covered,
        lat: centre?.lat ?? null,
        lng: centre?.lng ?? null,
    };
}

export function geocode(area: Area, text: string): GeocodeReply {
    const {match, entries} = decide(readingsIn(gazetteerOf(area), text));
    return {match, places: entries.map(placeOf)};
}
