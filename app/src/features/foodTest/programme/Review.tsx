import type { Programme } from '@gut-diary/core/diary/records/programme';
import type { DiarySlice } from '@gut-diary/core/diary/slice';
import { restrictionOf } from '@gut-diary/core/evidence/foodTests/programme/course';
import { helpOf } from '@gut-diary/core/evidence/foodTests/programme/review';
import { effectOf, effectRange } from '@gut-diary/core/evidence/treatments/effect';
import { addDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useCallback } from 'react';
import { useToday } from '@/state/clock';
import { useWorkedOut } from '@/state/foodTests';
import { useSlice } from '@/state/query';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { EffectCard } from '@/ui/EffectCard';
import { Notice } from '@/ui/Notice';
import { Loaded } from '@/ui/States';

/** At the end of the restriction: whether there is any reason to go on with it. */
export function Review({ programme, onGoOn, onEnd }: { programme: Programme; onGoOn: () => void; onEnd: () => void }) {
  const [day, nextDay] = [programme.startDay, addDays(restrictionOf(programme).to, 1)];
  const work = useCallback((slice: DiarySlice) => effectOf({ day, nextDay }, slice), [day, nextDay]);
  const effect = useWorkedOut(useSlice(effectRange({ day, nextDay }, useToday())), work);
  const advice = {
    helped: t`Now find out which groups mattered, so that the rest can come back.`,
    perhaps: t`Things eased, but the diary cannot be sure that the diet did it. Go on only if you feel clearly better. Otherwise go back to your usual diet.`,
    unknown: t`The diary cannot tell. Go on only if you feel clearly better. Otherwise go back to your usual diet.`,
    notHelped: t`Go back to your usual diet: restricting for longer has a cost, and is unlikely to help. A doctor or dietitian can suggest what else to try.`,
  };
  return (
    <Section title={t`Did it help?`}>
      <Loaded query={effect}>
        {(found) => {
          const help = helpOf(found);
          const isNo = help === 'notHelped';
          return (
            <>
              <EffectCard effect={found} />
              <Notice
                tone={isNo ? 'caution' : 'info'}
                title={isNo ? t`Stop restricting` : undefined}
                text={advice[help]}
              />
              {isNo && <Button large label={t`Go back to my usual diet`} onPress={onEnd} />}
              <Button
                large={!isNo}
                kind={isNo ? 'quiet' : 'primary'}
                label={help === 'helped' ? t`Go on to the challenges` : t`I feel clearly better: go on`}
                onPress={onGoOn}
              />
            </>
          );
        }}
      </Loaded>
    </Section>
  );
}
