import {buildServer, buildWeb} from './steps.js';

const [only] = process.argv.slice(2);
if (only !== 'web') await buildServer();
if (only !== 'server') await buildWeb();
