import { Command } from 'commander';
import { CommandError } from './types/commandError.ts';

// Each command imports its own code, so that the light ones start at once.
const lawn = new Command('lawn').description('Runs and looks after On Demand Lawn Care').showHelpAfterError();

lawn
  .command('demo')
  .description('serve the API and web app with made-up data, and stand-ins for outside services')
  .option('--empty', 'start with only prices, tax rates and the three accounts')
  .action(async (options) => (await import('./runDemo.ts')).runDemo(options));

try {
  await lawn.parseAsync();
} catch (error) {
  if (!(error instanceof CommandError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
