import {randomUUID} from 'node:crypto';
import type {CategoryDraft, MenuCategory} from '@click-collect/core/entities/menu';
import type {Context} from '../../utils/context';
import type {Caller} from '../accounts/sessions';
import {editMenu, withId} from './menuEdit';
import {requireOwnRestaurant} from './restaurants';

export async function addCategory(
    context: Context,
    caller: Caller,
    restaurant_id: string,
    {name}: CategoryDraft,
): Promise<MenuCategory> {
    requireOwnRestaurant(caller, restaurant_id);
    const id = randomUUID();
    const menu = await editMenu(context, caller, (db, categories) => {
        const position = (categories.at(-1)?.position ?? -1) + 1;
        return db.insertInto('menu_categories').values({id, restaurant_id, name, position}).execute();
    });
    return withId(menu, id, 'category');
}

function updateCategory(
    context: Context,
    caller: Caller,
    id: string,
    change: CategoryDraft | {archived: 1},
): Promise<MenuCategory[]> {
    return editMenu(context, caller, (db, categories) =>
        db
            .updateTable('menu_categories')
            .set(change)
            .where('id', '=', withId(categories, id, 'category').id)
            .execute(),
    );
}

export async function renameCategory(
    context: Context,
    caller: Caller,
    id: string,
    draft: CategoryDraft,
): Promise<MenuCategory> {
    return withId(await updateCategory(context, caller, id, draft), id, 'category');
}

/** Its items leave the menu with it. */
export async function removeCategory(context: Context, caller: Caller, id: string): Promise<void> {
    await updateCategory(context, caller, id, {archived: 1});
}
