// The entry of every npm script: `node bin/run.js TASK [ARGS]`.
import { launch } from './launcher/launch.js';

await launch(process.argv[2], process.argv.slice(3));
