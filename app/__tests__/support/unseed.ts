import {rm} from 'node:fs/promises';

export default () => rm(process.env.APP_TEST_FOLDER, {recursive: true});
