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
  const [present, deleted, double] = [counts.present.total, counts.deleted.total, counts.double.total];
  // A file that is nothing but deleted entries was chosen to get them back.
  const [restoreDeleted, setRestore] = useState(
    () => !present && !counts.toAdd({ restoreDeleted: false, addDoubles: true }).total,
  );
  const [addDoubles, setAddDoubles] = useState(false);
  const toAdd = counts.toAdd({ restoreDeleted, addDoubles });
  const addsAnything = toAdd.total + toAdd.other > 0;

  const footer = (
    <>
      {addsAnything && (
        <Button
          large
          label={text.confirm(toAdd.total)}
          onPress={() => flow.confirm(preview, { restoreDeleted, addDoubles })}
        />
      )}
      <Button kind={addsAnything ? 'quiet' : 'primary'} label={text.another} onPress={() => void flow.choose()} />
    </>
  );
  const about = [reading.sources.map((source) => sourceNames[source]).join(', '), toAdd.span && spanText(toAdd.span)];
  return (
    <Screen title={importText.title} footer={footer}>
      {flow.problem ? <Notice tone="danger" title={importText.refused} text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>{toAdd.total || !toAdd.other ? text.toAdd(toAdd.total) : text.noEntries}</Heading>
        <Text color="muted">{about.filter(Boolean).join(' · ')}</Text>
      </Stack>
      {(addsAnything || present + deleted + double > 0) && (
        <List>
          {KINDS.filter((kind) => toAdd[kind]).map((kind) => (
            <Row key={kind} title={text.kinds[kind]} value={formatNumber(toAdd[kind])} />
          ))}
          {present > 0 && <Row title={text.present} value={formatNumber(present)} />}
          {reading.repeats > 0 && <Row title={text.repeats} value={formatNumber(reading.repeats)} />}
          {deleted > 0 && (
            <SwitchRow
              title={text.restore(deleted)}
              detail={text.restoreDetail}
              on={restoreDeleted}
              onChange={setRestore}
            />
          )}
          {double > 0 && (
            <SwitchRow
              title={text.addDoubles(double)}
              detail={text.doubles(counts.doubles)}
              on={addDoubles}
              onChange={setAddDoubles}
            />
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
