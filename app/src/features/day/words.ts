import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { DETAIL_FLAGS, type GutEvent } from '@gut-diary/core/diary/records/event';
import { select, t } from '@lingui/core/macro';
import { flagName, gasTitle, typeTitle } from '@/text/entry';

export const facts = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function eventTitle({ kind, bristol, gasIntensity }: GutEvent): string {
  switch (kind) {
    case 'bowel':
      return bristol ? typeTitle(bristol) : t`Stool, type not recorded`;
    case 'gas':
      return gasTitle(gasIntensity);
    case 'blood':
      return t`Blood alone, with no stool`;
  }
}

export function eventFacts(event: GutEvent): string {
  const { kind, assumed, blood, stress } = event;
  return facts(
    assumed && t`Assumed, not yet confirmed`,
    kind !== 'blood' &&
      blood &&
      select(blood, { streaks: 'Blood (streaks)', obvious: 'Blood (obvious)', other: 'Blood (seen)' }),
    ...(['urgency', 'pain', ...DETAIL_FLAGS] as const).map((flag) => event[flag] && flagName(flag)),
    stress !== null && [t`Stress: none`, t`Stress: low`, t`Stress: some`, t`Stress: high`, t`Stress: severe`][stress],
  );
}

/** What a check-in says, apart from its note. A stool logged that day overrules its "no bowel movement". */
export const checkInFacts = ({ noStool, pain, bloating, nausea, period, leftOut }: CheckIn, hasStools: boolean) =>
  facts(
    noStool && !hasStools && t`No bowel movement`,
    pain !== null && (pain ? t`Pain ${pain} of 10` : t`No pain`),
    bloating !== null && [t`No bloating`, t`Mild bloating`, t`Moderate bloating`, t`Severe bloating`][bloating],
    nausea !== null && [t`No nausea`, t`Mild nausea`, t`Moderate nausea`, t`Severe nausea`][nausea],
    period && t({ message: 'Period', context: 'menstruation' }),
    leftOut &&
      select(leftOut, {
        illness: 'Left out of the analysis (illness)',
        travel: 'Left out of the analysis (travel)',
        other: 'Left out of the analysis (other reason)',
      }),
  );
