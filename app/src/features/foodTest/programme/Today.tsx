import type { Challenge, Programme } from '@gut-diary/core/diary/records/programme';
import { openTests } from '@gut-diary/core/evidence/foodTests/plan';
import { logPortion } from '@gut-diary/core/evidence/foodTests/programme/actions';
import { taskOn, type Task } from '@gut-diary/core/evidence/foodTests/programme/challenge';
import { challengesOf, isDrawn, phaseOf, restrictionOf } from '@gut-diary/core/evidence/foodTests/programme/course';
import { portionWords } from '@gut-diary/core/evidence/foodTests/programme/foods';
import { groupTitle, programmeTitle } from '@gut-diary/core/evidence/foodTests/programme/messages';
import { formatLongDay } from '@gut-diary/core/text/format';
import { dayCount, type Day } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice, type Query } from '@/state/query';
import { useSave } from '@/state/save';
import { openSheet } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { PROGRAMME_PATH } from '../links';
import { StopSheet } from './StopSheet';

const latestOf = (challenges: Challenge[], today: Day) => challenges.filter(({ startDay }) => startDay <= today).at(-1);

/** What the latest challenge asks for today. Before the first, it is `over`. */
export function useTask(programme: Programme): Query<Task> & { challenge?: Challenge } {
  const today = useToday();
  const challenge = latestOf(challengesOf(programme, useProfile()), today);
  const from = challenge?.startDay ?? today;
  const { data: slice, ...query } = useSlice({ from, to: today });
  // The last answer stays while another range is read, and would offer a portion that has been had.
  const isRead = slice?.range.from === from && slice.range.to === today;
  const data: Task | undefined = !challenge ? { kind: 'over' } : isRead ? taskOn(today, challenge, slice) : undefined;
  return { ...query, data, challenge };
}

/** What to do today. It reads stored facts only: results are worked out on the programme's own screen. */
export function Today({ programme, isOnHome = false }: { programme: Programme; isOnHome?: boolean }) {
  const [profile, today] = [useProfile(), useToday()];
  const { data: task, challenge } = useTask(programme);
  const phase = phaseOf(programme, profile, today);
  const range = restrictionOf(programme);
  const [first, last] = [formatLongDay(range.from), formatLongDay(range.to)];
  const [day, days] = [dayCount({ from: range.from, to: today }), dayCount(range)];
  const card = (label: string, title: string, text: string) => <Frame {...{ label, title, text, isOnHome }} />;

  if (openTests(profile.foodTests, today).length)
    return card(programmeTitle(), t`A food test is running too`, t`The two would spoil each other. Stop one of them.`);
  if (phase === 'baseline')
    return card(programmeTitle(), t`Eat as usual, and log how you are`, t`The low-FODMAP weeks begin on ${first}.`);
  if (phase === 'restriction')
    return card(
      t`Low-FODMAP weeks, day ${day} of ${days}`,
      t`Choose low-FODMAP foods today`,
      t`Type a meal to see what it holds. This part ends on ${last}.`,
    );
  if (challenge && task && task.kind !== 'over') return <ChallengeDay {...{ challenge, task, isOnHome }} />;
  if (!isOnHome || !task) return null;
  return phase === 'review'
    ? card(programmeTitle(), t`The low-FODMAP weeks are over`, t`See whether they helped, and what comes next.`)
    : card(
        programmeTitle(),
        t`Ready for the next step`,
        t`See your results, and go on once your symptoms have settled.`,
      );
}

function wordsFor(task: Exclude<Task, { kind: 'over' }>, challenge: Challenge): [title: string, text: string] {
  switch (task.kind) {
    case 'eat': {
      const portion = portionWords(challenge.food, task.portion.size);
      return task.isDone
        ? [t`Logged: ${portion}`, t`Log any symptoms, and check in this evening even if all is well.`]
        : [t`Have ${portion} today`, t`In one sitting, early in the day if you can. Keep the rest low-FODMAP.`];
    }
    case 'without':
      return [t`No test food today`, t`The days were drawn at random. Eat low-FODMAP, and check in this evening.`];
    case 'paused':
      return [
        t`Paused today`,
        {
          period: t`A period can upset the gut by itself. What is missed is offered again.`,
          leftOut: t`This day is left out. What is missed is offered again.`,
          blood: t`You logged blood or black stool. Have no more of the test food, and see a doctor.`,
        }[task.pause],
      ];
    case 'rest': {
      const date = formatLongDay(task.until);
      return [
        t`Rest: low-FODMAP foods only`,
        t`Keep logging, since a reaction can come late. The next step is on ${date}.`,
      ];
    }
  }
}

function ChallengeDay(props: { challenge: Challenge; task: Exclude<Task, { kind: 'over' }>; isOnHome: boolean }) {
  const { challenge, task, isOnHome } = props;
  const [save, today] = [useSave(), useToday()];
  const [isStopping, setIsStopping] = useState(false);
  const group = groupTitle(challenge.group);
  const [title, text] = wordsFor(task, challenge);
  const label = isDrawn(challenge) ? t`Repeat: ${group}` : t`Challenge: ${group}`;
  return (
    <Frame {...{ label, title, text, isOnHome }}>
      <Inline wrap>
        {task.kind === 'eat' && !task.isDone ? (
          <Button
            label={t({ message: 'Done', context: 'followed the plan' })}
            style={{ flexGrow: 1 }}
            onPress={() =>
              save(
                (writer) => logPortion(writer, challenge, task.portion, localMoment(Date.now())),
                t`Logged as a meal`,
              )
            }
          />
        ) : (
          <Button
            kind="secondary"
            label={t`Check in`}
            spokenLabel={t`Check in for the challenge`}
            style={{ flexGrow: 1 }}
            onPress={() => openSheet({ name: 'checkIn', day: today })}
          />
        )}
        {!challenge.stoppedDay && (
          <Button kind="quiet" label={t`Symptoms or a setback`} onPress={() => setIsStopping(true)} />
        )}
      </Inline>
      {isStopping && <StopSheet challenge={challenge} onClose={() => setIsStopping(false)} />}
    </Frame>
  );
}

function Frame(props: { label: string; title: string; text: string; isOnHome: boolean; children?: ReactNode }) {
  const { label, title, text, isOnHome, children } = props;
  return (
    <Card role="region" aria-label={programmeTitle()} style={{ gap: space.s, paddingVertical: space.m }}>
      <Inline>
        <Stack gap="none" grow>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text variant="strong">{title}</Text>
        </Stack>
        {isOnHome && (
          <Button
            kind="quiet"
            label={t({ message: 'Open', context: 'a verb' })}
            spokenLabel={t`Open the programme`}
            onPress={() => router.navigate(PROGRAMME_PATH)}
          />
        )}
      </Inline>
      <Text variant="small">{text}</Text>
      {children}
    </Card>
  );
}
