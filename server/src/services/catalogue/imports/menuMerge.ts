import type {ItemDraft, MenuCategory, MenuItem} from '@click-collect/core/entities/menu';
import {v7 as timeOrderedId} from 'uuid';
import {blankItem, changedItem} from '../items';
import {nameKey} from '../names';

export type ListedItem = ItemDraft & {category: string};

type Category = Pick<MenuCategory, 'id' | 'name' | 'items'>;

export function itemKey(category: string, name: string): string {
    return `${nameKey(category)}\n${nameKey(name)}`;
}

/** For each listed item, the stored one of its name in its category, or else one that the file moves from another. */
function storedTwins(stored: Category[], listed: ListedItem[]): (MenuItem | undefined)[] {
    const inPlace = new Map(stored.flatMap(({name, items}) => items.map(item => [itemKey(name, item.name), item])));
    const twins = listed.map(({category, name}) => inPlace.get(itemKey(category, name)));
    const claimed = new Set(twins);
    const elsewhere = new Map(
        [...inPlace.values()].filter(item => !claimed.has(item)).map(item => [nameKey(item.name), item]),
    );
    return listed.map(({name}, index) => {
        const twin = twins[index] ?? elsewhere.get(nameKey(name));
        if (!twins[index]) {
            elsewhere.delete(nameKey(name));
        }
        return twin;
    });
}

/** The listed items in the file's order, with the ids and availability that they had, then all that the file omits. */
export function mergeMenu(stored: Category[], listed: ListedItem[]): {categories: Category[]; added: number} {
    const twins = storedTwins(stored, listed);
    const storedIds = new Map(stored.map(({id, name}) => [nameKey(name), id]));
    const byName = new Map<string, Category>();
    listed.forEach(({category: name, ...draft}, index) => {
        const key = nameKey(name);
        const category = byName.get(key) ?? {id: storedIds.get(key) ?? timeOrderedId(), name, items: []};
        category.items.push({...changedItem(twins[index] ?? blankItem(category.id), draft), category_id: category.id});
        byName.set(key, category);
    });

    const byId = new Map([...byName.values()].map(category => [category.id, category]));
    const claimed = new Set(twins);
    for (const {id, name, items} of stored) {
        const category = byId.get(id) ?? {id, name, items: []};
        category.items.push(...items.filter(item => !claimed.has(item)));
        byId.set(id, category);
    }
    return {categories: [...byId.values()], added: twins.filter(twin => !twin).length};
}
