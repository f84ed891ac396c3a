import {buildServer, buildWeb, install} from './steps.js';

// npm passes SIGTERM only to its shell, which on Debian dies without passing it on.
const shell = process.ppid;
if (process.env.npm_lifecycle_event) {
  setInterval(() => {
    if (process.ppid !== shell) process.kill(process.pid);
  }, 250).unref();
}

await install();
await buildServer();
// With arguments it is a history command or --help, which need no web app.
if (process.argv.length === 2) await buildWeb();
await import('../dist/server/cli.js');
