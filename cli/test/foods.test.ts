import { Readable } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import foods from '../src/foods';

async function run(input, args = []) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.spyOn(process, 'stdin', 'get').mockReturnValue(Readable.from([Buffer.from(input)]));
  onTestFinished(() => void vi.restoreAllMocks());
  await foods(args);
  return log.mock.calls.map(([line]) => JSON.parse(line));
}

test('prints one line for each line read, empty and unknown ones too', async () => {
  const lines = await run(`\uFEFFKichererbsen mit Reis\r\n\r\nzorble\n${'x '.repeat(2500)}\ncurry`);
  expect(lines).toMatchObject([
    { ingredients: ['chickpeas', 'rice'], components: ['GOS'], unknown: [], chips: ['fodmaps'] },
    { ingredients: [], components: [], unknown: [] },
    { ingredients: [], unknown: ['zorble'] },
    { ingredients: [], notice: 'Only the first 1000 characters were read.' },
    { ingredients: expect.arrayContaining(['onion', 'chilli']), components: ['fructans', 'spicy'] },
  ]);
});

test('takes the user’s language, and names those that it has', async () => {
  expect((await run('tortilla', ['--language', 'es']))[0].ingredients).toContain('egg');
  await expect(foods(['--language', 'fr'])).rejects.toThrow('Choose from: en, de, es');
});
