import { exportCsv } from '@gut-diary/core/files/export/csv';
import { runJob } from '@gut-diary/core/job';
import { stepwiseReader } from '@gut-diary/core/diary/store/diary';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { shareFile } from '@/platform/files';
import { useToday } from '@/state/clock';
import { useDiary, useIsSample } from '@/state/diary';
import { pauseForScreen } from '@/state/pause';
import { useDiaryQuery } from '@/state/query';
import { spanText, exportText as text } from '@/text/data';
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
  const name = text.file(useToday());
  const isSample = useIsSample();
  const query = useDiaryQuery((reader) => reader.span(), []);
  const [progress, setProgress] = useState<number | null>(null);
  const [failed, setFailed] = useState(false);

  async function save() {
    setFailed(false);
    setProgress(0);
    try {
      const bytes = await runJob(exportCsv(await stepwiseReader(diary).all()), pauseForScreen(setProgress));
      await shareFile({ name, mimeType: 'text/csv', bytes });
    } catch {
      setFailed(true);
    }
    setProgress(null);
  }

  if (isSample) return <SampleNotice title={text.title} />;
  const footer = query.data && (
    <>
      {progress !== null && <ProgressBar label={text.writing} value={progress} />}
      <Button large icon={FileUp} label={text.button} onPress={save} />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      {failed && <Notice tone="danger" text={text.failed} />}
      <Loaded query={query}>
        {(span) =>
          span ? (
            <>
              <Stack gap="s">
                <Heading>{text.heading}</Heading>
                <Text color="muted">{text.body}</Text>
              </Stack>
              <List>
                <Row title={text.covers} detail={spanText(span)} />
              </List>
              <Notice tone="caution" text={text.caution} />
            </>
          ) : (
            <EmptyState icon={FileUp} title={text.empty.title} text={text.empty.body} />
          )
        }
      </Loaded>
    </Screen>
  );
}
