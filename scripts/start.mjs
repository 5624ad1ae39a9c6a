import { installDependencies } from './dependencies.mjs';
import { copyRecognitionFiles } from './recognitionFiles.mjs';
import { run } from './run.mjs';

const port = process.env.PORT ?? '8081';

installDependencies();
copyRecognitionFiles();
console.log(`\nOpen the logbook in a browser at http://localhost:${port}\n`);
run('expo', ['start', '--port', port, ...process.argv.slice(2)]);
