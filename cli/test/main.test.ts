import { expect, onTestFinished, test, vi } from 'vitest';

test('--help after a command prints the usage', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.spyOn(process, 'argv', 'get').mockReturnValue(['node', 'gut-diary', 'analyze', '--help']);
  onTestFinished(() => void vi.restoreAllMocks());
  await import('../src/main');
  expect(log.mock.calls).toEqual([[expect.stringMatching(/^Usage: gut-diary/)]]);
});
