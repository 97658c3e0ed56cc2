import type { Programme } from '@gut-diary/core/diary/records/programme';
import { openTests } from '@gut-diary/core/evidence/foodTests/plan';
import { endProgramme } from '@gut-diary/core/evidence/foodTests/programme/actions';
import { isBarred, openProgramme, phaseOf } from '@gut-diary/core/evidence/foodTests/programme/course';
import { stillToTry, untried } from '@gut-diary/core/evidence/foodTests/programme/design';
import { programmeTitle } from '@gut-diary/core/evidence/foodTests/programme/messages';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useToday } from '@/state/clock';
import { useProfile } from '@/state/diary';
import { useProgrammeResults } from '@/state/programme';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card, Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';
import { Screen } from '@/ui/Screen';
import { Loaded } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { LookUp } from './LookUp';
import { NextChallenge } from './NextChallenge';
import { Overview } from './Overview';
import { ResultTable } from './ResultTable';
import { Review } from './Review';
import { Today, useTask } from './Today';

export function ProgrammeScreen() {
  const programme = openProgramme(useProfile(), useToday());
  return programme ? <Running key={programme.id} programme={programme} /> : <Overview />;
}

function Running({ programme }: { programme: Programme }) {
  const [profile, today, save] = [useProfile(), useToday(), useSave()];
  const [goesOn, setGoesOn] = useState(false);
  const [isEnding, setIsEnding] = useState(false);
  const phase = phaseOf(programme, profile, today);
  const end = () => save((writer) => endProgramme(writer, programme, today));
  const isChallenging = phase === 'challenges' || (phase === 'review' && goesOn);
  return (
    <Screen title={programmeTitle()}>
      <Today programme={programme} />
      {phase === 'review' && !goesOn && <Review programme={programme} onGoOn={() => setGoesOn(true)} onEnd={end} />}
      {isChallenging && <Challenges key={today} programme={programme} onFinish={end} />}
      <LookUp />
      {(phase === 'baseline' || phase === 'restriction') && <Guide />}
      <Button kind="quiet" label={t`End the programme`} onPress={() => setIsEnding(true)} />
      {isEnding && (
        <ConfirmSheet
          title={t`End the programme?`}
          text={t`You go back to eating freely. Any results so far are kept, and so are your entries.`}
          confirm={t`End it`}
          onConfirm={end}
          onClose={() => setIsEnding(false)}
        />
      )}
    </Screen>
  );
}

function Challenges({ programme, onFinish }: { programme: Programme; onFinish: () => unknown }) {
  const [profile, today] = [useProfile(), useToday()];
  const isFree = useTask(programme).data?.kind === 'over' && !openTests(profile.foodTests, today).length;
  return (
    <Loaded query={useProgrammeResults()}>
      {({ table, latest }) => {
        const wanted = stillToTry(latest.length ? latest : programme.groups.map(untried)).filter(
          ({ group }) => !isBarred(group, profile),
        );
        return (
          <>
            {isFree && wanted.length > 0 && <NextChallenge programme={programme} wanted={wanted} />}
            {isFree && !wanted.length && (
              <Card>
                <Heading>{t`The challenges are done`}</Heading>
                <Button large label={t`Finish, and eat more`} onPress={onFinish} />
              </Card>
            )}
            {table.length > 0 && (
              <Section
                title={t`Results so far`}
                note={t`They can shift as more days are logged. Leave out even what is fine until you finish.`}
              >
                <ResultTable table={table} />
              </Section>
            )}
          </>
        );
      }}
    </Loaded>
  );
}

const Guide = () => (
  <Section title={t`What to swap`}>
    <List>
      <Row title={t`Onion and garlic`} detail={t`Chives, the green of spring onions, garlic-infused oil`} />
      <Row title={t`Wheat and rye`} detail={t`Rice, potatoes, quinoa, gluten-free bread`} />
      <Row title={t`Milk and yoghurt`} detail={t`Lactose-free kinds, hard cheese, almond milk with calcium`} />
      <Row title={t`Beans and lentils`} detail={t`Firm tofu, eggs, fish, meat`} />
      <Row title={t`Apples, pears, stone fruit, honey`} detail={t`Oranges, kiwi, blueberries, maple syrup`} />
      <Row title={t`Mushrooms and cauliflower`} detail={t`Carrots, aubergine, spinach`} />
    </List>
    <Text variant="small" color="muted">
      {t`Swap foods, and do not just drop them. It need not be perfect: after a slip, simply carry on.`}
    </Text>
  </Section>
);
