import { GROUPS, type Group } from '@gut-diary/core/diary/records/programme';
import { openTests } from '@gut-diary/core/evidence/foodTests/plan';
import { endOf, inOrder } from '@gut-diary/core/evidence/foodTests/programme/course';
import type { Result } from '@gut-diary/core/evidence/foodTests/programme/judge';
import { programmeTitle } from '@gut-diary/core/evidence/foodTests/programme/messages';
import { DAYS_TO_NEW_TRY, toTryAgain } from '@gut-diary/core/evidence/foodTests/programme/table';
import { formatDate } from '@gut-diary/core/text/format';
import { addDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useInsightsAccess } from '@/state/entitlement';
import { useProgrammeResults } from '@/state/programme';
import { useRemove } from '@/state/save';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { SourcesLink } from '@/ui/SourcesLink';
import { Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { LookUp } from './LookUp';
import { ResultTable } from './ResultTable';
import { SetUp } from './SetUp';

/** With no programme open: what one is, or what the last ones found. */
export function Overview() {
  const { programmes, challenges } = useProfile();
  const [results, remove] = [useProgrammeResults(), useRemove()];
  const { allowed } = useInsightsAccess();
  const [groups, setGroups] = useState<readonly Group[]>();
  if (groups && allowed) return <SetUp groups={groups} />;

  const ids = [...programmes, ...challenges].map(({ id }) => id);
  return (
    <Screen
      title={programmeTitle()}
      footer={!challenges.length && <Start label={t`Check that it suits me`} onPress={() => setGroups(GROUPS)} />}
    >
      {challenges.length ? (
        <Loaded query={results}>{({ table }) => <Finished table={table} onTryAgain={setGroups} />}</Loaded>
      ) : (
        <Introduction />
      )}
      {ids.length > 0 && (
        <Button kind="quiet" label={t`Delete the programme`} onPress={() => remove(ids, t`Programme deleted`)} />
      )}
      <SourcesLink />
    </Screen>
  );
}

function Start({ label, isQuiet, onPress }: { label: string; isQuiet?: boolean; onPress: () => void }) {
  const { allowed, trial, startTrial } = useInsightsAccess();
  if (openTests(useProfile().foodTests, useToday()).length)
    return <Notice text={t`A food test is still open. Finish or stop it first.`} />;
  if (allowed) return <Button large kind={isQuiet ? 'secondary' : 'primary'} label={label} onPress={onPress} />;
  return (
    <>
      <Text variant="small" color="muted" center>
        {t`Starting needs the trial or Premium. Once started, it can be finished without either.`}
      </Text>
      {trial.status === 'unused' ? (
        <Button large label={t`Start 7-day trial`} onPress={startTrial} />
      ) : (
        <Button large label={t`See Premium`} onPress={() => router.navigate('/paywall?feature=foodTests')} />
      )}
    </>
  );
}

function Introduction() {
  return (
    <>
      {useProfile().programmes.length > 0 && (
        <Notice text={t`Your programme ended before any challenge. There is no reason to go on restricting.`} />
      )}
      <Heading>{t`Find out what you can eat`}</Heading>
      <Text>{t`FODMAPs are sugars and fibres that upset some guts. Most people who react to them react to only two or three groups.`}</Text>
      <List>
        <Row title={t`1. Your usual diet`} detail={t`A week of logging, or your diary so far`} />
        <Row
          title={t`2. Low-FODMAP weeks`}
          detail={t`Two to six, with a fixed end. If they do not help, you stop there`}
        />
        <Row title={t`3. Challenges`} detail={t`One group at a time, in rising portions. About three months in all`} />
        <Row title={t`4. Eating more`} detail={t`Your own table of what is fine, and how much`} />
      </List>
      <Notice
        title={t`Involve a dietitian if you can`}
        text={t`This diet is best done with one, and is not meant to last. No clinician has reviewed the app’s food lists or portions.`}
      />
    </>
  );
}

function Finished({ table, onTryAgain }: { table: Result[]; onTryAgain: (groups: Group[]) => void }) {
  const [profile, today] = [useProfile(), useToday()];
  const last = inOrder(profile).at(-1);
  const due = addDays(last ? endOf(last, profile) : today, DAYS_TO_NEW_TRY);
  const [again, date] = [toTryAgain(table), formatDate(due)];
  return (
    <>
      <Heading>{t`What you can eat`}</Heading>
      <Text>{t`Bring back all that was fine, and the portions that you managed. What is unsettled or untried has not been shown to harm you.`}</Text>
      <ResultTable table={table} />
      <LookUp />
      {again.length > 0 && (
        <Section title={today >= due ? t`Time for a new try` : t`A new try`}>
          <Text>
            {today >= due
              ? t`Tolerance changes, and some months have passed. A new try takes up only the groups that were not fine.`
              : t`Tolerance changes. From ${date}, it is worth trying the groups that were not fine again.`}
          </Text>
          <Start label={t`Try those groups again`} isQuiet={today < due} onPress={() => onTryAgain(again)} />
        </Section>
      )}
    </>
  );
}
