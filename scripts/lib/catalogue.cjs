// Turns a .po file into a module, for Metro, Jest, Vitest and esbuild alike. Messages are compiled when first said.
const { formatter } = require('@lingui/format-po');

/** The translations by id, as JSON. What is left out is said in English. */
function translationsIn(po) {
  const entries = Object.entries(formatter().parse(po)).filter(([, entry]) => entry.translation && !entry.obsolete);
  return JSON.stringify(Object.fromEntries(entries.map(([id, { translation }]) => [id, translation])));
}

exports.catalogueModule = (po) => `export default ${translationsIn(po)};`;

/** As a transformer for Jest. */
exports.process = (po) => ({ code: `module.exports = ${translationsIn(po)};` });
