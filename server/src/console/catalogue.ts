import type {Command} from 'commander';
import {importMenus} from '../services/catalogue/imports/menus';
import {importRestaurants} from '../services/catalogue/imports/restaurants';
import type {ImportOptions} from '../services/catalogue/imports/run';
import {restaurantAt, restaurantFromRow} from '../services/catalogue/reading';
import {restaurantsByRef, restaurantWithRef, revise} from '../services/catalogue/restaurants';
import type {Context} from '../utils/context';
import {printable, tableLines} from '../utils/terminal';
import {withContext} from './withContext';

const RESTAURANT_COLUMNS = `
Columns: name, cuisine_tags, address, town, lat, lng, lead_time_min, mon, tue, wed, thu, fri, sat, sun
Optional: ref (the name by default), phone, timezone, created_at
Tags are pizza|pasta. A day is 11:30-14:30 18:30-01:00, or empty.`;

const MENU_COLUMNS = `
Columns: restaurant (its ref), category, item, price (in euros)
Optional: description, options (Extra cheese=1.50|No onions=0), photo_url`;

function addImport(parent: Command, what: string, columns: string, run: typeof importMenus): void {
    parent
        .command('import <file>')
        .description(`add or update ${what} from CSV, all or nothing`)
        .option('--dry-run', 'check the file and change nothing')
        .addHelpText('after', columns)
        .action((file: string, options: ImportOptions) =>
            withContext(async context => {
                const {added, updated} = await run(context, file, options);
                const outcome = options.dryRun ? 'Dry run, nothing changed. Would import' : 'Imported';
                console.log(`${outcome} ${what}: ${added} added, ${updated} updated`);
            }),
        );
}

async function listRestaurants({db, clock}: Context, json: boolean): Promise<void> {
    const rows = [...(await restaurantsByRef(db)).values()];
    const list = rows.map(row => ({ref: row.ref, ...restaurantAt(restaurantFromRow(row), clock.now())}));
    if (json) {
        console.log(JSON.stringify(list, null, 2));
    } else if (list.length === 0) {
        console.log('No restaurants yet. Add some with "restaurant import"');
    } else {
        const cells = list.map(({ref, name, town, active, paused}) => {
            return [ref, name, town, active ? (paused ? 'paused' : 'active') : 'inactive'];
        });
        console.log(tableLines([['REF', 'NAME', 'TOWN', 'STATE'], ...cells]));
    }
}

function setActive(ref: string, active: boolean): Promise<void> {
    return withContext(async ({db}) => {
        const {name} = await revise(db, (await restaurantWithRef(db, ref)).id, {active: Number(active)});
        console.log(`${printable(name)} is ${active ? 'active' : 'inactive'}`);
    });
}

export function addCatalogueCommands(program: Command): void {
    const restaurant = program.command('restaurant').description('manage the partner restaurants');
    addImport(restaurant, 'restaurants', RESTAURANT_COLUMNS, importRestaurants);
    restaurant
        .command('list')
        .description('list the restaurants with their refs')
        .option('--json', 'print every field, as JSON')
        .action(({json = false}) => withContext(context => listRestaurants(context, json)));
    restaurant
        .command('activate <ref>')
        .description('show a restaurant to customers again')
        .action((ref: string) => setActive(ref, true));
    restaurant
        .command('deactivate <ref>')
        .description('hide a restaurant from customers; its staff can finish open orders')
        .action((ref: string) => setActive(ref, false));

    addImport(program.command('menu').description('manage the menus'), 'menu items', MENU_COLUMNS, importMenus);
}
