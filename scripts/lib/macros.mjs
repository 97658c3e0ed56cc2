import { ROOT } from './shell.mjs';

/** Expands Lingui's macros, as Metro's Babel does for the app. Null for a file that has none. */
export async function expandMacros(code, filename) {
  if (!filename.endsWith('.ts') || !code.includes("'@lingui/core/macro'")) return null;
  const { transformAsync } = await import('@babel/core');
  const expanded = await transformAsync(code, {
    cwd: ROOT,
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['typescript'] },
    plugins: [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }]],
  });
  return expanded.code;
}
