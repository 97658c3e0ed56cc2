import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import type { Tally } from '@gut-diary/core/diary/tally';
import { sourceName } from '@gut-diary/core/files/import/messages';
import { formatDate, formatDates, formatNumber, formatTime } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Heading, Text } from '@/ui/Text';
import { answerText } from './QuestionStep';
import { ShortList } from './ShortList';
import { SkippedRows } from './SkippedRows';
import type { Import, Preview } from './useImport';

const DOUBLES_NAMED = 5;

type Kind = Exclude<keyof Tally, 'total' | 'span'>;

const kindNames = (): Record<Kind, string> => ({
  bowel: t`Bowel movements`,
  gas: t({ message: 'Gas', comment: 'Flatulence' }),
  blood: t`Blood alone`,
  meals: t`Meals and drinks`,
  doses: t`Medicine doses`,
  symptoms: t`Symptoms`,
  measurements: t`Measurements`,
  checkIns: t`Day check-ins`,
  other: t`Also: your foods, medicines and settings`,
});

function doublesText(records: readonly TimedRecord[]): string {
  const named = records.slice(0, DOUBLES_NAMED).map((record) => {
    const date = formatDate(dayOf(record, 0));
    return 'untimed' in record && record.untimed ? date : `${date}, ${formatTime(record)}`;
  });
  const [times, more] = [named.join('; '), records.length - named.length];
  return plural(more, {
    0: `Your diary already has the same kind of entry at that time: ${times}.`,
    other: `Your diary already has the same kind of entry at that time: ${times} and # more.`,
  });
}

export function PreviewStep({ flow, preview }: { flow: Import; preview: Preview }) {
  const { reading, counts } = preview;
  const [present, deleted, double] = [counts.present.total, counts.deleted.total, counts.double.total];
  // A file that is nothing but deleted entries was chosen to get them back.
  const restoreDeleted =
    preview.choices.restoreDeleted ?? (!present && !counts.toAdd({ restoreDeleted: false, addDoubles: true }).total);
  const addDoubles = preview.choices.addDoubles ?? false;
  const toAdd = counts.toAdd({ restoreDeleted, addDoubles });
  const addsAnything = toAdd.total + toAdd.other > 0;

  const footer = (
    <>
      {addsAnything && (
        <Button
          large
          label={plural({ count: toAdd.total }, { 0: 'Import', one: 'Import # entry', other: 'Import # entries' })}
          onPress={() => flow.confirm(preview, { restoreDeleted, addDoubles })}
        />
      )}
      <Button
        kind={addsAnything ? 'quiet' : 'primary'}
        label={t`Choose other files`}
        onPress={() => void flow.choose()}
      />
    </>
  );
  const about = [reading.sources.map(sourceName).join(', '), toAdd.span && formatDates(toAdd.span)];
  return (
    <Screen title={t`Import`} footer={footer}>
      {flow.problem ? <Notice tone="danger" title={t`Nothing was imported`} text={flow.problem} /> : null}
      <Stack gap="xs">
        <Heading announced>
          {toAdd.total || !toAdd.other
            ? plural(
                { count: toAdd.total },
                { 0: 'Nothing new to add', one: '# entry to add', other: '# entries to add' },
              )
            : t`No new entries`}
        </Heading>
        <Text color="muted">{about.filter(Boolean).join(' · ')}</Text>
      </Stack>
      {(addsAnything || present + deleted + double > 0) && (
        <List>
          {(Object.entries(kindNames()) as [Kind, string][]).map(
            ([kind, name]) => toAdd[kind] > 0 && <Row key={kind} title={name} value={formatNumber(toAdd[kind])} />,
          )}
          {present > 0 && <Row title={t`Already in your diary`} value={formatNumber(present)} />}
          {reading.repeats > 0 && <Row title={t`Repeated in these files`} value={formatNumber(reading.repeats)} />}
          {deleted > 0 && (
            <SwitchRow
              title={plural(
                { count: deleted },
                { one: 'Bring back # deleted entry', other: 'Bring back # deleted entries' },
              )}
              detail={t`In this file, and deleted from your diary earlier`}
              on={restoreDeleted}
              onChange={(on) => flow.changeChoices(preview, { restoreDeleted: on })}
            />
          )}
          {double > 0 && (
            <SwitchRow
              title={plural({ count: double }, { one: 'Add # likely double too', other: 'Add # likely doubles too' })}
              detail={doublesText(counts.doubles)}
              on={addDoubles}
              onChange={(on) => flow.changeChoices(preview, { addDoubles: on })}
            />
          )}
        </List>
      )}
      {reading.notices.length > 0 && <Notice text={reading.notices.join('\n\n')} />}
      <Answered flow={flow} preview={preview} />
      <SkippedRows skipped={reading.skipped} withFiles={preview.tables.length > 1} />
      {toAdd.meals > 0 && preview.unknown.length > 0 && (
        <Section
          title={t`Foods not recognised`}
          note={t`They are kept in your words, as foods of your own. You can open a meal later to say what one holds.`}
        >
          <ShortList items={preview.unknown}>
            {({ words, times }) => (
              <Row key={words} title={words} value={plural({ count: times }, { one: 'once', other: '# times' })} />
            )}
          </ShortList>
        </Section>
      )}
    </Screen>
  );
}

/** How each table is read, which can be changed. */
function Answered({ flow, preview }: { flow: Import; preview: Preview }) {
  const questions = new Map(preview.reading.answered.map((it) => [`${it.topic} ${it.layout}`, it]));
  if (!questions.size) return null;
  const topics = {
    timeColumn: t({ message: 'Time', comment: 'Of day' }),
    bristolColumn: t`Bristol type`,
    dateOrder: t`Dates`,
    person: t`Whose rows`,
    columns: t`Columns`,
  };
  return (
    <Section title={t`How it is read`}>
      <List>
        {[...questions].map(([key, question]) => (
          <Row
            key={key}
            title={topics[question.topic]}
            detail={answerText(question, preview.tables.length > 1)}
            onPress={() => flow.reconsider(preview, question)}
          />
        ))}
      </List>
    </Section>
  );
}
