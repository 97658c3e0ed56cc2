// Hermes has no Intl.PluralRules.
import { en } from 'make-plural/cardinals';

/** Picks the form that fits the count, and writes `shown` (by default the count) in place of "#". */
export function plural(count: number, forms: { one: string; other: string }, shown = String(count)): string {
  return forms[en(count)].replace('#', shown);
}
