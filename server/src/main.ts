import {Command} from 'commander';
import {addAreaCommands} from './console/area';
import {addBackupCommand} from './console/backup';
import {addCatalogueCommands} from './console/catalogue';
import {addDemoCommand} from './console/demo';
import {fail} from './console/failure';
import {addOrderCommands} from './console/orders';
import {addServeCommand} from './console/serve';
import {addStaffCommands} from './console/staff';

// The database and its backups hold personal data: what this program writes is for its own user only.
process.umask(0o077);

const program = new Command('click-collect').description('Run a click-and-collect service').showHelpAfterError();
for (const addCommands of [
    addDemoCommand,
    addServeCommand,
    addAreaCommands,
    addCatalogueCommands,
    addStaffCommands,
    addOrderCommands,
    addBackupCommand,
]) {
    addCommands(program);
}
program.parseAsync().catch(fail);
