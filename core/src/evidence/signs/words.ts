import { t } from '@lingui/core/macro';
import { symptomName } from '../../diary/records/symptom';
import { capitalised } from '../../text/capitalised';
import { listText } from '../../text/list';
import type { Change, FixedChange, SymptomChange } from './signs';

const isOfSymptom = (change: Change): change is SymptomChange => change.includes(':');
const symptomOf = (change: SymptomChange) => symptomName(change.slice(change.indexOf(':') + 1));

/** Fits "Likely linked to …". Changes that a person would not tell apart share one. */
function nameOf(change: Change): string {
  if (isOfSymptom(change)) return symptomOf(change);
  const [fewer, gas, pain] = [t`fewer stools`, t`more gas`, symptomName('pain')];
  return {
    looser: t`looser stools`,
    harder: t`harder stools`,
    moreStools: t`more frequent stools`,
    fewerStools: fewer,
    noStool: fewer,
    urgency: t`urgency`,
    stoolPain: pain,
    straining: t`straining`,
    incomplete: t`incomplete emptying`,
    mucus: t`mucus`,
    accident: t({ message: 'accidents', comment: 'Not reaching the toilet in time' }),
    moreGas: gas,
    strongGas: gas,
    strongerGas: gas,
    gasPain: pain,
    pain,
    bloating: symptomName('bloating'),
    nausea: symptomName('nausea'),
    blood: t`blood`,
  }[change];
}

/** "looser stools, pain and more gas" */
export const changeWords = (changes: readonly Change[]): string => listText([...new Set(changes.map(nameOf))]);

function types(from: number, to: number): string {
  if (from === to) return t`Stools of type ${from}`;
  return to > from + 1 ? t`Stools of type ${from} to ${to}` : t`Stools of type ${from} or ${to}`;
}

/** The heading of what is counted, given the reading from which it is. */
export function countedWords({ change, cut }: { change: Change; cut: number }): string {
  if (isOfSymptom(change)) {
    const symptom = capitalised(symptomOf(change));
    return change.startsWith('felt') ? symptom : t`${symptom} of strength ${cut} or more`;
  }
  const [stools, gas] = [t`Stools`, t({ message: 'Gas', comment: 'Flatulence' })];
  const byCut = (...headings: string[]) => headings[Math.max(0, cut - 1)] ?? '';
  const headings: Record<FixedChange, string> = {
    looser: types(cut, 7),
    harder: types(1, cut),
    moreStools: stools,
    fewerStools: stools,
    noStool: t`Days with no stool`,
    urgency: t`Urgent stools`,
    stoolPain: t`Painful stools`,
    straining: t`Stools with straining`,
    incomplete: t`Stools that felt incomplete`,
    mucus: t`Stools with mucus`,
    accident: t({ message: 'Accidents', comment: 'Not reaching the toilet in time' }),
    moreGas: gas,
    strongGas: t`Strong gas`,
    strongerGas: byCut(gas, t`Gas that was moderate or strong`, t`Gas that was strong`),
    gasPain: t`Gas that was painful`,
    pain: t`Days with pain of ${cut} or more`,
    bloating: byCut(t`Days with bloating`, t`Days with moderate or severe bloating`, t`Days with severe bloating`),
    nausea: byCut(t`Days with nausea`, t`Days with moderate or severe nausea`, t`Days with severe nausea`),
    blood: t`Blood or black stools`,
  };
  return headings[change];
}
