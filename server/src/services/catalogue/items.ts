import type {
    ItemChange,
    ItemDraft,
    ItemOption,
    MenuCategory,
    MenuItem,
    OptionDraft,
} from '@click-collect/core/entities/menu';
import {v7 as timeOrderedId} from 'uuid';
import type {Context} from '../../utils/context';
import {insertChunks} from '../../utils/database/chunks';
import type {Database} from '../../utils/database/tables';
import type {Caller} from '../accounts/sessions';
import {editMenu, withId} from './menuEdit';
import {nameKey} from './names';

/** An option keeps its id, and so stays valid in carts, when the draft gives that id or else the same label. */
function withOptionIds(item: MenuItem, drafts: OptionDraft[]): ItemOption[] {
    const unclaimed = new Set(item.options);
    const claim = (matches: (option: ItemOption) => boolean): string | undefined => {
        const option = [...unclaimed].find(matches);
        return option && unclaimed.delete(option) ? option.id : undefined;
    };
    const claimedIds = drafts.map(draft => claim(({id}) => id === draft.id));
    return drafts.map(({label, extra_cents}, index) => ({
        id: claimedIds[index] ?? claim(option => nameKey(option.label) === nameKey(label)) ?? timeOrderedId(),
        item_id: item.id,
        label,
        extra_cents,
    }));
}

export function changedItem(item: MenuItem, {options, ...fields}: ItemChange): MenuItem {
    return {...item, ...fields, options: options ? withOptionIds(item, options) : item.options};
}

export function blankItem(category_id: string): MenuItem {
    const id = timeOrderedId();
    return {id, category_id, name: '', description: '', price_cents: 0, photo_url: null, available: true, options: []};
}

/** Writes a category's items in this order, with their options. */
export async function saveItems(db: Database, items: MenuItem[]): Promise<void> {
    const rows = items.map(({options, ...item}, position) => ({...item, available: Number(item.available), position}));
    for (const chunk of insertChunks(rows)) {
        await db
            .insertInto('menu_items')
            .values(chunk)
            .onConflict(conflict =>
                conflict.column('id').doUpdateSet(({ref}) => ({
                    category_id: ref('excluded.category_id'),
                    name: ref('excluded.name'),
                    description: ref('excluded.description'),
                    price_cents: ref('excluded.price_cents'),
                    photo_url: ref('excluded.photo_url'),
                    available: ref('excluded.available'),
                    position: ref('excluded.position'),
                })),
            )
            .execute();
        const ids = chunk.map(({id}) => id);
        await db.deleteFrom('item_options').where('item_id', 'in', ids).execute();
    }
    const options = items.flatMap(item => item.options.map((option, position) => ({...option, position})));
    for (const chunk of insertChunks(options)) {
        await db.insertInto('item_options').values(chunk).execute();
    }
}

function itemIn(categories: MenuCategory[], id: string): MenuItem {
    const items = categories.flatMap(category => category.items);
    return withId(items, id, 'menu item');
}

export async function addItem(
    context: Context,
    caller: Caller,
    categoryId: string,
    draft: ItemDraft,
): Promise<MenuItem> {
    const item = changedItem(blankItem(categoryId), draft);
    await editMenu(context, caller, (db, menu) => saveItems(db, [...withId(menu, categoryId, 'category').items, item]));
    return item;
}

export async function changeItem(context: Context, caller: Caller, id: string, change: ItemChange): Promise<MenuItem> {
    const changed = await editMenu(context, caller, (db, menu) => {
        const {items} = withId(menu, itemIn(menu, id).category_id, 'category');
        return saveItems(
            db,
            items.map(item => (item.id === id ? changedItem(item, change) : item)),
        );
    });
    return itemIn(changed, id);
}

export async function removeItem(context: Context, caller: Caller, id: string): Promise<void> {
    await editMenu(context, caller, (db, menu) =>
        db.updateTable('menu_items').set({archived: 1}).where('id', '=', itemIn(menu, id).id).execute(),
    );
}
