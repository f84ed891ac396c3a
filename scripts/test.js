import {installBrowser} from './browser.js';
import {run} from './run.js';
import {buildServer, buildWeb, install} from './steps.js';

await install();
await installBrowser();
run('npm run lint');
run('npx vitest run');
run('npm test -w src/frontend');
await buildServer();
await buildWeb();
run('npx playwright test');
