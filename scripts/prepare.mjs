import { realpathSync } from 'node:fs';
import { root } from './run.mjs';

// npm runs this both when it turns the project into a package (`npm pack`, or an install from a git URL)
// and when it only installs a checkout's dependencies. Only a package needs the built web app.
const { npm_command: command, npm_config_local_prefix: target = root } = process.env;
if (command === 'pack' || realpathSync(target) !== realpathSync(root)) await import('./build.mjs');
