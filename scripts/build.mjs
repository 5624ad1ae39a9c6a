import { installDependencies } from './dependencies.mjs';
import { copyRecognitionFiles } from './recognitionFiles.mjs';
import { run } from './run.mjs';

installDependencies();
copyRecognitionFiles();
run('expo', ['export', '--platform', 'web', '--output-dir', 'dist', ...process.argv.slice(2)]);
