import { installDependencies } from './dependencies.mjs';

installDependencies();
await import('../bin/logbook.cjs');
