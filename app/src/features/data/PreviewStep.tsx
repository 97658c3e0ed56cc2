import { sourceNames } from '@gut-diary/core/files/import/messages';
import { useState } from 'react';
import { importText, spanText } from '@/text/data';
import { formatNumber } from '@/text/format';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { FoodReview } from './FoodReview';
import { optionsOf } from './QuestionStep';
import { SkippedRows } from './SkippedRows';
import type { Import, Preview } from './useImport';

const text = importText.preview;
const KINDS = Object.keys(text.kinds) as (keyof typeof text.kinds)[];

export function PreviewStep({ flow, preview }: { flow: Import; preview: Preview }) {
  const { reading, counts } = preview;
  const [present, deleted] = [counts.present.total, counts.deleted.total];
  // A file that is nothing but deleted entries was chosen to get them back.
  const [restore, setRestore] = useState(!counts.fresh.total && !present);
  const toAdd = restore ? counts.restored : counts.fresh;

  const footer = (
    <>
      {toAdd.total > 0 && (
        <Button large label={text.confirm(toAdd.total)} onPress={() => flow.confirm(preview, restore)} />
      )}
      <Button kind={toAdd.total ? 'quiet' : 'primary'} label={text.another} onPress={() => void flow.choose()} />
    </>
  );
  const about = [reading.sources.map((source) => sourceNames[source]).join(', '), toAdd.span && spanText(toAdd.span)];
  return (
    <Screen title={importText.title} footer={footer}>
      {flow.problem ? <Notice tone="danger" title={importText.refused} text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>{text.toAdd(toAdd.total)}</Heading>
        <Text color="muted">{about.filter(Boolean).join(' · ')}</Text>
      </Stack>
      {toAdd.total + present + deleted > 0 && (
        <List>
          {KINDS.filter((kind) => toAdd[kind]).map((kind) => (
            <Row key={kind} title={text.kinds[kind]} value={formatNumber(toAdd[kind])} />
          ))}
          {present > 0 && <Row title={text.present} value={formatNumber(present)} />}
          {reading.repeats > 0 && <Row title={text.repeats} value={formatNumber(reading.repeats)} />}
          {deleted > 0 && (
            <SwitchRow title={text.restore(deleted)} detail={text.restoreDetail} on={restore} onChange={setRestore} />
          )}
        </List>
      )}
      {reading.notices.length > 0 && <Notice text={reading.notices.join('\n\n')} />}
      <Answered flow={flow} preview={preview} />
      <SkippedRows skipped={reading.skipped} withFiles={preview.tables.length > 1} />
      {toAdd.meals > 0 && <FoodReview foods={preview.foods} onChange={(food) => flow.changeFood(preview, food)} />}
    </Screen>
  );
}

/** The columns and the date order in use, each of which can be changed. */
function Answered({ flow, preview }: { flow: Import; preview: Preview }) {
  const questions = new Map(preview.reading.answered.map((it) => [`${it.topic} ${it.layout}`, it]));
  if (!questions.size) return null;
  return (
    <Section title={importText.question.howRead}>
      <List>
        {[...questions].map(([key, question]) => (
          <Row
            key={key}
            title={importText.question.settled[question.topic]}
            detail={
              optionsOf(question).find(({ value }) => value === question.answer)?.title ?? importText.question.noColumn
            }
            onPress={() => flow.reconsider(preview, question)}
          />
        ))}
      </List>
    </Section>
  );
}
