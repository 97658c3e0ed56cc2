/* eslint-disable @typescript-eslint/no-require-imports -- `import` would run them all at once. */

/** The PDF libraries in the order in which they load themselves, each part short enough for one step. */
export const LIBRARY_PARTS: (() => unknown)[] = [
  () => require('../../../../node_modules/@cantoo/pdf-lib/es/utils/index.js'),
  () => require('../../../../node_modules/@cantoo/pdf-lib/es/core/PDFContext.js'),
  () => require('@gut-diary/core/report/pdf/file'),
  () => require('../../../../node_modules/@cantoo/fontkit/src/base.js'),
  () => require('../../../../node_modules/@cantoo/fontkit/src/tables/directory.js'),
  () => require('@gut-diary/core/report/pdf/typeface'),
];
