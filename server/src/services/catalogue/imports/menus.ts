import {isDeepStrictEqual} from 'node:util';
import {requiredText} from '@click-collect/core/entities/fields';
import {categoryDraft, itemFields, photoUrl, price} from '@click-collect/core/entities/menu';
import {parseEuros} from '@click-collect/core/rules/money';
import {z} from 'zod';
import type {Context} from '../../../utils/context';
import {parsedCell} from '../../../utils/csv/cells';
import {readCsv} from '../../../utils/csv/read';
import {saveItems} from '../items';
import {checkMenuSize} from '../menuEdit';
import {nameKey} from '../names';
import {readCategories} from '../reading';
import {restaurantsByRef, revise} from '../restaurants';
import {itemKey, type ListedItem, mergeMenu} from './menuMerge';
import {parseOptions} from './parsers';
import {type ImportCounts, type ImportOptions, repeatFinder, runImport} from './run';

const menuRow = z.object({
    restaurant: requiredText(120),
    category: categoryDraft.shape.name,
    item: itemFields.shape.name,
    price: parsedCell(parseEuros, 'a price in euros such as 8.50').pipe(price),
    description: itemFields.shape.description.optional(),
    options: parsedCell(parseOptions, 'options such as Extra cheese=1.50|No onions=0')
        .pipe(itemFields.shape.options)
        .refine(list => new Set(list.map(({label}) => nameKey(label))).size === list.length, 'An option is repeated')
        .optional(),
    photo_url: photoUrl.optional(),
});

/** A column that the file lacks keeps its stored value; an empty cell clears it. */
function listedItem(row: z.output<typeof menuRow>): ListedItem {
    return {
        category: row.category,
        name: row.item,
        price_cents: row.price,
        ...('description' in row && {description: row.description ?? ''}),
        ...('options' in row && {options: row.options ?? []}),
        ...('photo_url' in row && {photo_url: row.photo_url ?? null}),
    };
}

/** By restaurant id. */
async function readMenus({db}: Context, file: string): Promise<Map<string, ListedItem[]>> {
    const restaurants = await restaurantsByRef(db);
    const repeated = repeatFinder();
    const rows = await readCsv(file, menuRow, (row, line) => {
        const restaurant = restaurants.get(nameKey(row.restaurant));
        if (!restaurant) {
            return {column: 'restaurant', message: 'No restaurant has this ref; "restaurant list" shows them'};
        }
        if (row.price % 100 === 0 && /^\d\d? ?€?$/.test(row.description ?? '')) {
            return {column: 'description', message: 'These look like the cents of the price; put quotes around "8,50"'};
        }
        const message = repeated(restaurant.id + itemKey(row.category, row.item), line);
        return message ? {column: 'item', message} : undefined;
    });
    const menus = new Map<string, ListedItem[]>();
    for (const row of rows) {
        const {id} = restaurants.get(nameKey(row.restaurant))!;
        const listed = menus.get(id) ?? [];
        listed.push(listedItem(row));
        menus.set(id, listed);
    }
    return menus;
}

export async function importMenus(context: Context, file: string, options: ImportOptions = {}): Promise<ImportCounts> {
    const menus = await readMenus(context, file);
    return runImport(context.db, options, async (db, counts) => {
        for (const [restaurantId, listed] of menus) {
            const restaurant = await revise(db, restaurantId);
            const stored = await readCategories(db, restaurantId);
            const {categories, added} = mergeMenu(stored, listed);
            checkMenuSize(restaurant.name, categories);
            for (const [position, {id, name, items}] of categories.entries()) {
                await db
                    .insertInto('menu_categories')
                    .values({id, restaurant_id: restaurantId, name, position})
                    .onConflict(conflict => conflict.column('id').doUpdateSet({name, position}))
                    .execute();
                if (!isDeepStrictEqual(items, stored.find(category => category.id === id)?.items)) {
                    await saveItems(db, items);
                }
            }
            counts.added += added;
            counts.updated += listed.length - added;
        }
    });
}
