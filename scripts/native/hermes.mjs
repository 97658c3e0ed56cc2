import { originalPositionFor, TraceMap } from '@jridgewell/trace-mapping';
import { parse } from 'acorn';
import { simple } from 'acorn-walk';
import { analyze } from 'eslint-scope';

const words = (text) => new Set(text.trim().split(/\s+/));

/** Hermes's globals, then those that React Native, Expo and Metro add, then libraries' own. Any other is taken to be missing. */
const GLOBALS = words(`
  AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError Float32Array
  Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array Intl JSON Map Math NaN Number Object
  Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextEncoder TypeError URIError
  Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent
  encodeURI encodeURIComponent escape eval globalThis isFinite isNaN parseFloat parseInt undefined unescape

  AbortController AbortSignal Blob DOMException DOMRect ErrorUtils Event EventTarget File FileReader FormData Headers
  ReadableStream Request Response TextDecoder TextDecoderStream TextEncoderStream TransformStream URL URLSearchParams
  WebSocket WritableStream XMLHttpRequest alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval
  clearTimeout console fetch global navigator performance process queueMicrotask requestAnimationFrame
  requestIdleCallback self setImmediate setInterval setTimeout structuredClone window __d __r __DEV__
  __METRO_GLOBAL_PREFIX__ nativeFabricUIManager nativePerformanceNow

  REACT_NAVIGATION_DEVTOOLS SkiaApi SkiaViewApi _WORKLET`);

/** Members of those globals that are missing. */
const MISSING_MEMBERS = words(`
  Array.fromAsync Intl.DisplayNames Intl.DurationFormat Intl.ListFormat Intl.Locale Intl.PluralRules
  Intl.RelativeTimeFormat Intl.Segmenter Intl.supportedValuesOf Map.groupBy Object.groupBy Promise.try RegExp.escape
  Uint8Array.fromBase64 Uint8Array.fromHex globalThis.crypto process.nextTick process.cwd window.crypto`);

const MISSING_METHODS = words('toSorted formatRange formatRangeToParts');

/** Each use of something missing, with its place in the code. A module that tests for it with `typeof` is excused. */
export function missingUses(code) {
  const program = parse(code, { ecmaVersion: 'latest', ranges: true, locations: true });
  const free = new Set(
    analyze(program, { ecmaVersion: 2024, ignoreEval: true }).globalScope.through.map(({ identifier }) => identifier),
  );
  const globalName = (node) => (free.has(node) ? node.name : null);
  const memberName = (node) => node.type === 'MemberExpression' && `${globalName(node.object)}.${node.property.name}`;

  // Metro wraps each module in one statement.
  return program.body.flatMap((module) => {
    const uses = [];
    const tested = new Set();
    const use = (name, node) => uses.push({ name, ...node.loc.start });
    simple(module, {
      UnaryExpression: ({ operator, argument }) =>
        operator === 'typeof' && tested.add(globalName(argument) ?? memberName(argument)),
      Identifier: (node) => free.has(node) && !GLOBALS.has(node.name) && use(node.name, node),
      MemberExpression: (node) => MISSING_MEMBERS.has(memberName(node)) && use(memberName(node), node),
      CallExpression: ({ callee }) => MISSING_METHODS.has(callee.property?.name) && use(callee.property.name, callee),
      // Expo's decoder knows only UTF-8.
      NewExpression: ({ callee, arguments: [label] }) =>
        globalName(callee) === 'TextDecoder' &&
        label &&
        !/^utf-?8$/i.test(label.value) &&
        use('TextDecoder(label)', label),
    });
    return uses.filter(({ name }) => !tested.has(name));
  });
}

/** As "owner: name", where the owner is a package or one of our files. */
export function missingByOwner(code, sourceMap) {
  const map = new TraceMap(sourceMap);
  const owned = missingUses(code).map((use) => {
    const source = originalPositionFor(map, use).source ?? 'Metro';
    const owner = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? source.replace('\0', '');
    return `${owner}: ${use.name}`;
  });
  return [...new Set(owned)].sort();
}
