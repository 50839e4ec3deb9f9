import {createInterface} from 'node:readline';
import {displayName, email, password} from '@click-collect/core/entities/account';
import type {Command} from 'commander';
import type {z} from 'zod';
import {addStaff, removeStaff} from '../services/accounts/provisioning';
import {restaurantWithRef} from '../services/catalogue/restaurants';
import {hashPassword} from '../utils/passwords';
import {invalid} from '../utils/refusal';
import {printable} from '../utils/terminal';
import {withContext} from './withContext';

function checked(label: string, schema: z.ZodString, text: string): string {
    const {data, error} = schema.safeParse(text);
    if (error) {
        throw invalid(`${label}: ${error.issues[0]!.message}`);
    }
    return data;
}

async function askPassword(): Promise<string> {
    if (process.stdin.isTTY) {
        const {default: prompt} = await import('@inquirer/password');
        return prompt({message: 'Password:', mask: true});
    }
    const {value: firstLine = ''} = await createInterface(process.stdin)[Symbol.asyncIterator]().next();
    process.stdin.destroy();
    return firstLine;
}

function add(typedEmail: string, options: {restaurant: string; name: string}): Promise<void> {
    const names = {
        email: checked('E-mail', email, typedEmail),
        display_name: checked('Name', displayName, options.name),
    };
    return withContext(async context => {
        const restaurant = await restaurantWithRef(context.db, options.restaurant);
        const password_hash = await hashPassword(checked('Password', password, await askPassword()));
        await addStaff(context, {...names, restaurant_id: restaurant.id, password_hash});
        console.log(`${names.email} is staff of ${printable(restaurant.name)}`);
    });
}

function remove(typedEmail: string): Promise<void> {
    const address = checked('E-mail', email, typedEmail);
    return withContext(async context => {
        await removeStaff(context, address);
        console.log(`${address} is no longer staff, and is signed out everywhere`);
    });
}

export function addStaffCommands(program: Command): void {
    const staff = program.command('staff').description("manage the restaurants' sign-ins");
    staff
        .command('add <email>')
        .description('make an account staff, with a password from a prompt or standard input')
        .requiredOption('--restaurant <ref>', 'the restaurant that it works for')
        .option('--name <name>', 'the display name of a new account', 'Staff')
        .action(add);
    staff.command('remove <email>').description('take away the role and the password, and sign it out').action(remove);
}
