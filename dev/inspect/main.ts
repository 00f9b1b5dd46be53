// Prints what the app's own readers and writers make of a file: npm run -s inspect -- <command> <arguments>
import { UserError } from '../../src/utils/errors';

interface InspectCommand {
  runCommand: (commandArguments: string[]) => unknown;
}

const COMMAND_MODULES = new Map([
  ['transcript', './transcript'],
  ['exhibit-list', './exhibitList'],
  ['cites', './cites'],
  ['binder', './binder'],
]);

async function runInspect([commandName = '', ...commandArguments]: string[]) {
  const modulePath = COMMAND_MODULES.get(commandName);
  if (!modulePath) throw new UserError(`Expected one of: ${[...COMMAND_MODULES.keys()].join(', ')}.`);
  // tsx loads import() as an ES module, which would give the command a second copy of UserError.
  const command: InspectCommand = module.require(modulePath);
  console.log(JSON.stringify(await command.runCommand(commandArguments), null, 1));
}

runInspect(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof UserError ? error.message : error);
  process.exitCode = 1;
});
