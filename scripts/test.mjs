import { APP } from './lib/buildWeb.mjs';
import { install } from './lib/install.mjs';
import { announce, run } from './lib/shell.mjs';

await install();

announce('Lint');
run('eslint', ['.', '--max-warnings', '0']);

announce('Types');
for (const project of ['core', 'server', 'cli', 'app']) run('tsc', ['-p', project]);

announce('Import rules');
run('depcruise', ['core/src', 'server/src', 'cli/src', 'app/src']);

announce('Translations');
run(process.execPath, ['scripts/checkMessages.mjs']);

announce('Core, server and command-line tests');
run('vitest', ['run']);

announce('Screen tests, as iOS and as Android');
run('jest', [], { cwd: APP });
