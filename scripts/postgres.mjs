// Runs the server's tests on a real PostgreSQL, with those that need one.
import { install } from './lib/install.mjs';
import { run } from './lib/shell.mjs';
import { throwawayPostgres } from './lib/throwawayPostgres.mjs';

await install();
const { url } = await throwawayPostgres();
run('vitest', ['run', '--config', 'server/vitest.postgres.config.ts', ...process.argv.slice(2)], {
  env: { TEST_DATABASE_URL: url },
});
