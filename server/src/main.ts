import {Command} from 'commander';
import {addAreaCommands} from './console/area';
import {addCatalogueCommands} from './console/catalogue';
import {addOrderCommands} from './console/orders';
import {addServeCommand} from './console/serve';

const program = new Command('click-collect').description('Run a click-and-collect service').showHelpAfterError();
for (const addCommands of [addServeCommand, addAreaCommands, addCatalogueCommands, addOrderCommands]) {
    addCommands(program);
}
program.parseAsync().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
