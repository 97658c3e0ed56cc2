import type { Change } from './signs';

interface Words {
  /** Fits "Likely linked to …". Changes that a person would not tell apart share one. */
  name: string;
  /** The heading of what is counted, given the reading from which it is. */
  counted: (cut: number) => string;
}

const words = (name: string, ...byCut: string[]): Words => ({ name, counted: (cut) => byCut[cut - 1] ?? name });

function types(from: number, to: number): string {
  if (from === to) return `Stools of type ${from}`;
  return to > from + 1 ? `Stools of type ${from} to ${to}` : `Stools of type ${from} or ${to}`;
}

const WORDS: Record<Change, Words> = {
  looser: { name: 'looser stools', counted: (cut) => types(cut, 7) },
  harder: { name: 'harder stools', counted: (cut) => types(1, cut) },
  moreStools: words('more frequent stools', 'Stools'),
  fewerStools: words('fewer stools', 'Stools'),
  noStool: words('fewer stools', 'Days with no stool'),
  urgency: words('urgency', 'Urgent stools'),
  stoolPain: words('pain', 'Painful stools'),
  straining: words('straining', 'Stools with straining'),
  incomplete: words('incomplete emptying', 'Stools that felt incomplete'),
  mucus: words('mucus', 'Stools with mucus'),
  accident: words('accidents', 'Accidents'),
  moreGas: words('more gas', 'Gas'),
  strongGas: words('more gas', 'Strong gas'),
  strongerGas: words('more gas', 'Gas', 'Gas that was moderate or strong', 'Gas that was strong'),
  gasPain: words('pain', 'Gas that was painful'),
  pain: { name: 'pain', counted: (cut) => `Days with pain of ${cut} or more` },
  bloating: words(
    'bloating',
    'Days with bloating',
    'Days with moderate or severe bloating',
    'Days with severe bloating',
  ),
  nausea: words('nausea', 'Days with nausea', 'Days with moderate or severe nausea', 'Days with severe nausea'),
  blood: words('blood', 'Blood or black stools'),
};

/** "looser stools, pain and more gas" */
export function changeWords(changes: readonly Change[]): string {
  const names = [...new Set(changes.map((change) => WORDS[change].name))];
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export const countedWords = ({ change, cut }: { change: Change; cut: number }): string => WORDS[change].counted(cut);
