import type {MenuCategory} from '@click-collect/core/entities/menu';
import type {Context} from '../../utils/context';
import type {Database} from '../../utils/database/tables';
import {inTransaction} from '../../utils/database/transactions';
import {invalid, notFound} from '../../utils/refusal';
import type {Caller} from '../accounts/sessions';
import {readCategories} from './reading';
import {revise} from './restaurants';

const MAX_CATEGORIES = 200;
const MAX_ITEMS = 10_000;

export function checkMenuSize(restaurantName: string, categories: {items: unknown[]}[]): void {
    if (categories.length > MAX_CATEGORIES || categories.flatMap(({items}) => items).length > MAX_ITEMS) {
        throw invalid(`${restaurantName}: a menu holds at most ${MAX_CATEGORIES} categories and ${MAX_ITEMS} items`);
    }
}

/** Runs `edit` on the caller's own menu, in a transaction, and gives the menu as it then stands. */
export function editMenu(
    context: Context,
    caller: Caller,
    edit: (db: Database, categories: MenuCategory[]) => Promise<unknown>,
): Promise<MenuCategory[]> {
    return inTransaction(context, async ({db}) => {
        const {id, name} = await revise(db, caller.restaurant_id!);
        await edit(db, await readCategories(db, id));
        const categories = await readCategories(db, id);
        checkMenuSize(name, categories);
        return categories;
    });
}

export function withId<T extends {id: string}>(records: T[], id: string, what: string): T {
    const found = records.find(record => record.id === id);
    if (!found) {
        throw notFound(what);
    }
    return found;
}
