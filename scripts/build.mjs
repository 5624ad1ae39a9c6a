import { installDependencies } from './dependencies.mjs';
import { run } from './run.mjs';

installDependencies();
run('expo', ['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);
