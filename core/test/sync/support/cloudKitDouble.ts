// Stands in for the Swift module, with CloudKit's documented limits, paging and errors. It has never been compared with iCloud.
const CODES = { signedOut: 9, offline: 3, throttled: 7 };
const RECORD_BYTES = 1_000_000;
const ITEMS_A_REQUEST = 400;
const PAGE_SIZES = [200, 0, 7];

const inside = (...codes) => ({ error: { code: 2, inner: codes.map((code) => ({ code })) } });

export function cloudKitDouble() {
  const zones = {};
  const double = { user: '_first', condition: null, requests: 0, tokenEra: 0 };
  let pages = 0;

  const call =
    (work, { needsZone = true } = {}) =>
    async (...args) => {
      double.requests++;
      const code = CODES[double.condition];
      if (code) return { error: { code, retryAfterSeconds: code === CODES.throttled ? 30 : 0 } };
      const zone = zones[double.user];
      if (needsZone && !zone) return inside(zone === null ? 28 : 26);
      return work(zone, ...args);
    };

  /** The feed gives only the latest state of a record. */
  function change(zone, name, bytes) {
    zone.records.delete(name);
    zone.records.set(name, { bytes, sequence: ++zone.sequence });
  }

  return Object.assign(double, {
    eraseZone: () => void (zones[double.user] = null),

    module: {
      userId: call(() => ({ value: double.user }), { needsZone: false }),

      createZone: call(
        (zone) => {
          zones[double.user] = zone ?? { records: new Map(), sequence: 0, id: double.requests };
          return { value: true };
        },
        { needsZone: false },
      ),

      saveRecord: call((zone, name, base64) => {
        if (!/^[!-~]{1,255}$/.test(name)) return { error: { code: 12 } };
        if (Buffer.from(base64, 'base64').length > RECORD_BYTES) return { error: { code: 27 } };
        if (double.condition === 'full') return inside(25, 22);
        if (zone.records.get(name)?.bytes) return { error: { code: 14 } };
        change(zone, name, base64);
        return double.condition === 'replyLost' ? { error: { code: 34 } } : { value: true };
      }),

      fetchRecord: call((zone, name) => {
        const value = zone.records.get(name)?.bytes;
        return value ? { value } : { error: { code: 11 } };
      }),

      fetchChanges: call((zone, token) => {
        const era = `${zone.id}.${double.tokenEra}`;
        const [tokenEra, since] = token?.split(':') ?? [era, 0];
        if (tokenEra !== era) return inside(21);
        const waiting = [...zone.records].filter(([, { sequence }]) => sequence > Number(since));
        const page = waiting.slice(0, waiting.length > 7 ? PAGE_SIZES[pages++ % PAGE_SIZES.length] : 7);
        const names = (live) => page.filter(([, { bytes }]) => Boolean(bytes) === live).map(([name]) => name);
        return {
          value: {
            changed: names(true).reverse(),
            deleted: names(false),
            token: `${era}:${page.at(-1)?.[1].sequence ?? since}`,
            moreComing: page.length < waiting.length,
          },
        };
      }),

      deleteRecords: call((zone, names) => {
        if (names.length > ITEMS_A_REQUEST) return { error: { code: 27 } };
        const unknown = names.filter((name) => !zone.records.get(name)?.bytes);
        for (const name of names) if (!unknown.includes(name)) change(zone, name, null);
        return unknown.length ? inside(...unknown.map(() => 11)) : { value: true };
      }),
    },
  });
}
