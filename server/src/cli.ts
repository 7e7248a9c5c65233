import { Command, Option } from 'commander';
import manifest from '../../package.json' with { type: 'json' };
import { CommandError } from './types/commandError.ts';

// Each command imports its own code, so that the light ones start at once.
const lawn = new Command('lawn')
  .description('Runs and looks after On Demand Lawn Care')
  .version(manifest.version)
  .showHelpAfterError();

lawn
  .command('demo')
  .description('serve the API and web app with made-up data, and stand-ins for outside services')
  .option('--empty', 'start with only prices, tax rates and the three accounts')
  .action(async (options) => (await import('./runDemo.ts')).runDemo(options));

lawn
  .command('serve')
  .description('serve the API and web app in production, with PostgreSQL, Braintree and mail')
  .action(async () => (await import('./runProduction.ts')).runProduction());

lawn
  .command('staff')
  .description("look after the staff's accounts")
  .command('add')
  .description('make an account for a Mower or an agent, and invite them by email')
  .addOption(new Option('--role <role>', 'what they do').choices(['mower', 'agent']).makeOptionMandatory())
  .requiredOption('--name <name>', 'their full name')
  .requiredOption('--email <email>', 'where their sign-in codes go')
  .action(async (options) => {
    const { withDeps } = await import('./withDeps.ts');
    const { addStaff } = await import('./services/office/addStaff.ts');
    const { role, name, email } = await withDeps((deps) => addStaff(deps, options));
    console.log(
      `Added ${name} as ${role === 'agent' ? 'an agent' : 'a Mower'}. They sign in with a code sent to ${email}.`,
    );
  });

lawn
  .command('backup')
  .description('write all data, photos included, to one file')
  .argument('<file>')
  .action(async (file) => (await import('./runBackup.ts')).runBackup(file));

lawn
  .command('restore')
  .description('read a backup into an empty database of either kind')
  .argument('<file>')
  .action(async (file) => (await import('./runBackup.ts')).runRestore(file));

lawn
  .command('plan')
  .description('choose days, Mowers and routes for a problem file, and print the plan as JSON')
  .argument('<file>', 'JSON with days, mowers and jobs')
  .option('--seconds <seconds>', 'how long to take; without it, the same seed always gives the same plan')
  .option('--seed <number>', 'which random choices to make', '1')
  .action(async (file, options) => (await import('./services/dispatch/planFile.ts')).planFile(file, options));

lawn
  .command('import')
  .description('bring customers in from a CSV or .xlsx file, and print each row as it was understood')
  .argument(
    '<file>',
    "another program's export, or a sheet with the columns name, email, phone, address, city, state, zip and size",
  )
  .option('--dry-run', 'check the file and save nothing; needs no database')
  .option('--encoding <name>', "windows-1252 for Excel's plain CSV on Windows", 'utf-8')
  .option('--size <size>', 'small, medium or large, for yards that give none')
  .option('--take-changes', 'replace what is here with the values that have changed in the file')
  .option('--invite', 'email an invitation to each customer in the file who has not had one')
  .action(async (file, options) => (await import('./runImport.ts')).runImport(file, options));

lawn
  .command('reconcile')
  .description("compare our payments with the processor's, and exit 1 on a difference")
  .option('--days <days>', 'how far back to look', '90')
  .action(async (options) => (await import('./runReconcile.ts')).runReconcile(options));

try {
  await lawn.parseAsync();
} catch (error) {
  // The system's own refusals, such as a folder that can't be made, name their cause too.
  if (!(error instanceof CommandError || (error instanceof Error && 'syscall' in error))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
