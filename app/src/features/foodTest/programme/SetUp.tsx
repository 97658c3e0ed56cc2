import { dayLogs, isLogged } from '@gut-diary/core/diary/days';
import { FEWEST_WEEKS, MOST_WEEKS, type Group } from '@gut-diary/core/diary/records/programme';
import { startProgramme } from '@gut-diary/core/evidence/foodTests/programme/actions';
import { BASELINE_DAYS, isBarred } from '@gut-diary/core/evidence/foodTests/programme/course';
import { orderOf } from '@gut-diary/core/evidence/foodTests/programme/design';
import { foodsFor, foodTitle, isSlow } from '@gut-diary/core/evidence/foodTests/programme/foods';
import { groupTitle, programmeTitle } from '@gut-diary/core/evidence/foodTests/programme/messages';
import { formatDay } from '@gut-diary/core/text/format';
import { addDays, lastDays } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { useStoredAnalysis } from '@/state/analysis';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { Chip, ChipGroup, Choice } from '@/ui/Chip';
import { List, Row, SwitchRow } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { SafetyQuestions } from '../SafetyStep';

/** The diary so far is a baseline if it has a week's worth of days among this many. */
const RECENT_DAYS = 28;

/** The safety questions, and then the plan. */
export function SetUp({ groups }: { groups: readonly Group[] }) {
  const profile = useProfile();
  const [isSafe, setIsSafe] = useState(false);
  const allowed = groups.filter((group) => !isBarred(group, profile));
  if (isSafe) return <Plan groups={allowed} />;
  return (
    <SafetyQuestions
      title={programmeTitle()}
      contents={{ alcohol: false, gluten: allowed.includes('wheat') }}
      intro={t`The programme asks you to leave out many foods for some weeks, and then to eat them on purpose. That does not suit everyone.`}
      allergyQuestion={t`Has milk, wheat, honey, a pulse, a fruit or a vegetable ever given you hives, swelling, wheezing or faintness?`}
      onSafe={() => setIsSafe(true)}
    />
  );
}

function Plan({ groups }: { groups: Group[] }) {
  const [save, today, { challenges }] = [useSave(), useToday(), useProfile()];
  const recent = useSlice(lastDays(RECENT_DAYS, today)).data;
  const rated = useStoredAnalysis().data?.analysis.triggers ?? [];
  const [weeks, setWeeks] = useState(challenges.length ? FEWEST_WEEKS : 4);
  const [wantsWeek, setWantsWeek] = useState(false);
  const [isVegan, setIsVegan] = useState(false);
  const [missed, setMissed] = useState<Group[]>([]);

  const hasBaseline = challenges.length > 0 || (!!recent && dayLogs(recent).filter(isLogged).length >= BASELINE_DAYS);
  const startDay = addDays(today, hasBaseline && !wantsWeek ? 1 : BASELINE_DAYS);
  const offered = groups.filter((group) => foodsFor(group, isVegan).length);
  const [from, to] = [formatDay(startDay), formatDay(addDays(startDay, 7 * weeks - 1))];
  const plan = { startDay, weeks, isVegan, groups: orderOf(offered, missed, rated) };
  const start = () => save((writer) => startProgramme(writer, plan, today));

  return (
    <Screen
      title={programmeTitle()}
      footer={<Button large label={t`Start the programme`} disabled={!recent || !offered.length} onPress={start} />}
    >
      <Section title={t`Your usual diet`}>
        {hasBaseline ? (
          <Choice
            fill
            label={t`What to compare with`}
            options={[
              { value: false, label: t`My diary so far` },
              { value: true, label: t`One more week` },
            ]}
            value={wantsWeek}
            onChange={setWantsWeek}
          />
        ) : (
          <Text>{t`First comes a week of eating and logging as usual, to have something to compare with.`}</Text>
        )}
      </Section>
      <Section title={t`The low-FODMAP weeks`}>
        <List>
          <Row title={t`Length`} detail={t`${from} to ${to}`}>
            <Stepper
              label={t`the number of weeks`}
              value={weeks}
              min={FEWEST_WEEKS}
              max={MOST_WEEKS}
              format={(count) => plural(count, { one: '# week', other: '# weeks' })}
              onChange={setWeeks}
            />
          </Row>
          <SwitchRow
            title={t`I am vegan`}
            detail={t`No lactose, and mango for honey`}
            on={isVegan}
            onChange={setIsVegan}
          />
        </List>
      </Section>
      <Section
        title={t`What will you miss most?`}
        note={t`Those are tried first, then what your diary suspects least.`}
      >
        <ChipGroup label={t`What will you miss most?`}>
          {offered.map((group) => (
            <Chip
              key={group}
              label={groupTitle(group)}
              detail={isSlow(group) ? undefined : foodTitle(foodsFor(group, isVegan)[0] ?? '')}
              checked={missed.includes(group)}
              onPress={() =>
                setMissed(missed.includes(group) ? missed.filter((each) => each !== group) : [...missed, group])
              }
            />
          ))}
        </ChipGroup>
      </Section>
    </Screen>
  );
}
