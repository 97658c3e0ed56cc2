import { fileURLToPath } from 'node:url';
import { SetupError } from '@gut-diary/server/settings';
import { UsageError } from './usageError';

/** The build puts them beside the bundled command. */
export const migrationsFolder = fileURLToPath(new URL('../migrations', import.meta.url));

/** Makes a command print the operator's mistakes without a stack. */
export const explainingSetup = (command: (args: string[]) => Promise<void>) => (args: string[]) =>
  command(args).catch((error: unknown) => {
    throw error instanceof SetupError ? new UsageError(error.message) : error;
  });
