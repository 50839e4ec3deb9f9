import {foldPlaceText} from '@click-collect/core/rules/placeText';
import type {Context} from '../../utils/context';
import {invalid} from '../../utils/refusal';
import {townList} from '../../utils/townList';
import {changeArea, coverTown} from './areaStore';

export async function setArea(context: Context, names: string[]): Promise<void> {
    const {communes, byCode, intercommunalities} = townList();
    const towns = names.flatMap(name => {
        const folded = foldPlaceText(name);
        const group = intercommunalities.find(each => foldPlaceText(each.name) === folded);
        const found =
            group?.members.map(code => byCode.get(code)!) ??
            communes.filter(town => town.code === name || foldPlaceText(town.name) === folded);
        if (!group && found.length !== 1) {
            throw invalid(`"${name}" is unknown or ambiguous`);
        }
        return found;
    });
    await changeArea(context, async db => {
        const codes = towns.map(town => town.code);
        await db.deleteFrom('area_districts').where('town_code', 'not in', codes).execute();
        await db.deleteFrom('area_towns').where('code', 'not in', codes).execute();
        for (const town of towns) {
            await coverTown(db, town);
        }
    });
}
