import type {Point} from '@click-collect/core/entities/place';
import {foldPlaceText} from '@click-collect/core/rules/placeText';
import {type NameIndex, type Town, townList} from '../../../utils/townList';
import {type Area, perArea} from '../areaStore';
import {Form, indexNames} from './names';

/** A place that a text can name. */
export interface Entry {
    town: Town;
    /** The name of one of the town's districts. */
    district?: string;
    covered: boolean;
    centre: Point | null;
}

export interface Shelf {
    entries: Entry[];
    names: NameIndex;
}

/** All that the geocoder knows. Map keys are folded text without spaces. */
export interface Gazetteer {
    /** The French communes, then the operator's own towns and districts. */
    shelves: Shelf[];
    byPostcode: Map<string, Entry[]>;
    /** The departments of a department, a region or, with none, a foreign country. */
    territories: Map<string, string[]>;
}

function keyOf(text: string): string {
    return foldPlaceText(text).replaceAll(' ', '');
}

function ownShelf(area: Area): Shelf {
    const towns = [...area.towns.values()].filter(town => !town.department);
    return {
        entries: [
            ...towns.map(town => ({town, covered: true, centre: town.centre})),
            ...area.districts.map(({name, town, centre}) => ({town, district: name, covered: true, centre})),
        ],
        names: indexNames([
            ...towns,
            ...area.districts.map(({name, town}) => ({
                name,
                otherNames: [`${name} ${town.name}`, `${town.name} ${name}`].map(both => ({
                    name: both,
                    form: Form.withTown,
                })),
            })),
        ]),
    };
}

export const gazetteerOf = perArea((area): Gazetteer => {
    const {communes, names, territories} = townList();
    const entries = communes.map((town): Entry => {
        const covered = area.towns.get(town.code);
        return {town, covered: Boolean(covered), centre: covered?.centre ?? area.centreOf(town)};
    });
    const own = ownShelf(area);
    const byPostcode = new Map<string, Entry[]>();
    for (const entry of [...entries, ...own.entries.filter(({district}) => !district)]) {
        for (const postcode of entry.town.department ? entry.town.postcodes : entry.town.postcodes.map(keyOf)) {
            byPostcode.set(postcode, [...(byPostcode.get(postcode) ?? []), entry]);
        }
    }
    return {
        shelves: [{entries, names}, own],
        byPostcode,
        territories: new Map(
            territories.flatMap(({name, departments}) =>
                [name, name.replace(/^La /, '')].map(each => [keyOf(each), departments] as const),
            ),
        ),
    };
});
