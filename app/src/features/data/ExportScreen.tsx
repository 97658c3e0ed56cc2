import { exportCsv } from '@gut-diary/core/files/export/csv';
import { runJob } from '@gut-diary/core/job';
import { profileOf } from '@gut-diary/core/diary/slice';
import { stepwiseReader } from '@gut-diary/core/diary/store/diary';
import { formatDates } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { shareFile } from '@/platform/files';
import { useToday } from '@/state/clock';
import { useDiary, useIsSample } from '@/state/diary';
import { loadMealReader } from '@/state/meals';
import { pauseForScreen } from '@/state/pause';
import { useDiaryQuery } from '@/state/query';
import { Button } from '@/ui/Button';
import { List, Row } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { EmptyState, Loaded, ProgressBar } from '@/ui/States';
import { Heading, Text } from '@/ui/Text';
import { SampleNotice } from './SampleNotice';

export function ExportScreen() {
  const diary = useDiary();
  const name = `gut-diary-${useToday()}.csv`;
  const isSample = useIsSample();
  const query = useDiaryQuery((reader) => reader.span(), []);
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);

  async function save() {
    setFailed(false);
    setProgress(0);
    try {
      const records = await stepwiseReader(diary).all();
      const read = await loadMealReader({ ...profileOf(records), meals: records.filter((one) => one.type === 'meal') });
      const bytes = await runJob(exportCsv(records, read), pauseForScreen(setProgress));
      await shareFile({ name, mimeType: 'text/csv', bytes });
    } catch {
      setFailed(true);
    }
    setProgress(null);
  }

  if (isSample) return <SampleNotice title={t`Export CSV`} />;
  const footer = query.data && (
    <>
      {progress !== null && <ProgressBar label={t`Writing the file`} value={progress} />}
      <Button large icon={FileUp} label={t`Save CSV file`} onPress={save} />
    </>
  );
  return (
    <Screen title={t`Export CSV`} footer={footer}>
      {failed && (
        <Notice
          tone="danger"
          text={t`The file could not be written. Check that there is free storage, then try again.`}
        />
      )}
      <Loaded query={query}>
        {(span) =>
          span ? (
            <>
              <Stack gap="s">
                <Heading>{t`Your whole diary, in one file`}</Heading>
                <Text color="muted">{t`Every stool, gas episode, food, check-in, medicine and food test, one to a row. It opens in any spreadsheet, and Import reads it back with nothing lost. It is always free.`}</Text>
              </Stack>
              <List>
                <Row
                  title={t({ message: 'Covers', comment: 'Above the first and last dates in the file' })}
                  detail={formatDates(span)}
                />
              </List>
              <Notice tone="caution" text={t`The file is not encrypted. Anyone who has it can read your diary.`} />
            </>
          ) : (
            <EmptyState
              icon={FileUp}
              title={t`Nothing to export yet`}
              text={t`Once you have logged something, you can save it as a file here.`}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
