// Whole words only: parts of words are found in "tranylcypromine", "Ansporn" and a mistyped "consultant". Anatomy and
// swearing are how people here describe their bodies and their day, and are not listed.
import { Refusal } from '@gut-diary/core/groups/refusal';
import {
  collapseDuplicatesTransformer,
  parseRawPattern,
  RegExpMatcher,
  remapCharactersTransformer,
  resolveConfusablesTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

interface Rule {
  /** In lower case, without accents. */
  terms: string[];
  /** Given the text on either side, in lower case. Without it, the terms are always abuse. */
  isAbuse?: (before: string, after: string) => boolean;
}

const ILLNESS =
  /\b(crohn|colitis|uc\b|ib[sd]\b|sibo|co?eliac|colon|bowel|guts?\b|stomach|stoma|flare|gluten|lactose|pred|(reiz)?darm)/;
const CLAUSE_END = /^ *($|[^\p{L} ])/u;
const WARNING = /(n['’]?t|\b(not|never|might|could|would|will)|['’]ll|\b(no need|want|going|off|ready) to)( just)? $/;
const YOU = /(?<!thank )\b(you|u|du) $/;
const NAME_CALLING =
  /\b((you(['’]?re| are)?|ur) (such )?an?( \w+)?|eres una?|bist eine?|(you|u|du) (stupid|dumb|fat|ugly|fucking|little|blöde|dumme)|dirty|filthy) $/;

const wordsOf = (text: string) => text.match(/[\p{L}'’]+/gu) ?? [];

/** "Crohn's, you bastard" and "Fuck you, colitis" attack nobody. */
const isAtIllness = (before: string, after: string) =>
  [wordsOf(before.replace(NAME_CALLING, '').replace(YOU, '')).at(-1), wordsOf(after)[0]].some((word = '') =>
    ILLNESS.test(word),
  );

// prettier-ignore
const RULES: Rule[] = [
  {
    terms: [
      'africoon', 'arabush', 'boonga', 'chingchong', 'nigger', 'niggers', 'nigga', 'niggas', 'paki', 'pakis', 'tranny',
      'trannies', 'cunt', 'cunts', 'slut', 'sluts', 'whore', 'whores', 'kys', 'hope you die',
      'bestiality', 'blowjob', 'blowjobs', 'deepthroat', 'gangbang', 'handjob', 'handjobs', 'hentai', 'pornhub',
      'fotze', 'hurensohn', 'kanake', 'schwuchtel', 'maricon', 'sudaca', 'suicidate', 'ojala te mueras',
    ],
  },
  { terms: ['porn'], isAbuse: (before) => !before.endsWith('food ') },
  { terms: ['faggot'], isAbuse: (before, after) => !/\b(gravy|peas|mash)\b/.test(before + after) },
  { terms: ['kill yourself', 'kill urself', 'go and die'], isAbuse: (before) => !WARNING.test(before) },
  { terms: ['bring dich um'], isAbuse: (_, after) => CLAUSE_END.test(after) },
  { terms: ['fuck you', 'fuck u', 'fick dich'], isAbuse: (before, after) => !isAtIllness(before, after) },
  {
    // Also names, slow-release tablets, slips for "like" and "never", or said of a bad day: abuse only when aimed.
    terms: ['abeed', 'kike', 'neger', 'retard', 'bitch', 'bastard', 'twat', 'wanker', 'schlampe', 'puta', 'hijo de puta'],
    isAbuse: (before, after) =>
      (NAME_CALLING.test(before) || (YOU.test(before) && CLAUSE_END.test(after))) && !isAtIllness(before, after),
  },
];

const TERMS = RULES.flatMap(({ terms, isAbuse }) => terms.map((term) => ({ term, isAbuse })));

// A run of one letter counts as one, but for "gg", which keeps Niger apart.
const matcher = new RegExpMatcher({
  blacklistedTerms: TERMS.map(({ term }, id) => ({
    id,
    pattern: parseRawPattern(`|${term.replace(/([^g])\1/g, '$1')}|`),
  })),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    remapCharactersTransformer({ a: '@4', e: '3', g: '6', i: '1!', o: '0', s: '$5', t: '7' }),
    toAsciiLowerCaseTransformer(),
    collapseDuplicatesTransformer({ defaultThreshold: 1, customThresholds: new Map([['g', 2]]) }),
  ],
});

/** How much text on either side of a term is read. */
const CONTEXT = 60;

function firstAbuse(text: string): string | undefined {
  for (const { termId, startIndex, endIndex } of matcher.getAllMatches(text, true)) {
    // A match stops at the first letter of a closing run.
    const end = endIndex + 1 + text.slice(endIndex + 1).search(/\P{L}|$/u);
    const [before, after] = [text.slice(0, startIndex).slice(-CONTEXT), text.slice(end, end + CONTEXT)];
    if (TERMS[termId]?.isAbuse?.(before.toLowerCase(), after.toLowerCase()) ?? true) return text.slice(startIndex, end);
  }
}

/** The first word or phrase that breaks the group rules, as it was typed. */
export function abuseIn(typed: string): string | undefined {
  const text = typed
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    // An exclamation mark stands for an "i" only inside a word.
    .replace(/!(?!\p{L})/gu, '.');
  // Nicknames run their words together, as in "BigName_69".
  const apart = text.replace(/(?<=\p{Ll})(?=\p{Lu})|(?<=\p{L})\d+\b|_/gu, ' ');
  return firstAbuse(text) ?? (apart === text ? undefined : firstAbuse(apart));
}

export function refuseAbuse(text: string, code: 'abusive_text' | 'abusive_nickname'): void {
  const words = abuseIn(text);
  if (words) throw new Refusal(code, { words });
}
