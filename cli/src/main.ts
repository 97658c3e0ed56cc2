#!/usr/bin/env node
import { UsageError } from './usageError';

type Command = () => Promise<{ default: (args: string[]) => Promise<void> }>;

const COMMANDS: Record<string, Command | undefined> = {
  serve: () => import('./serve'),
  analyze: () => import('./analyze'),
  report: () => import('./report'),
  foods: () => import('./foods'),
  moderate: () => import('./moderate'),
};

const USAGE = `Usage: gut-diary COMMAND

  serve       Serve the app and the group server
  analyze     Print the figures and the trigger list of each diary: analyze PATH...
  report      Write the doctor's report: report PATH --from DAY --to DAY --out FILE
  foods       Print what each meal holds, one a line from standard input: foods [--language en|de|es] [--one-food]
  moderate    Review reported posts and ban members`;

const isBadFlag = (error: unknown): error is Error =>
  error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');

const [name = '--help', ...args] = process.argv.slice(2);
try {
  const command = COMMANDS[name];
  if ([name, ...args].includes('--help')) console.log(USAGE);
  else if (command) await (await command()).default(args);
  else throw new UsageError(`There is no command "${name}".\n\n${USAGE}`);
} catch (error) {
  if (!(error instanceof UsageError) && !isBadFlag(error)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
