import {buildServer, buildWeb, install} from './steps.js';

await install();
await buildServer();
// With arguments it is a history command or --help, which need no web app.
if (process.argv.length === 2) await buildWeb();
await import('../dist/server/cli.js');
