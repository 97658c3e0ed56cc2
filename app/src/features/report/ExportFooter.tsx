import type { ReportOptions } from '@gut-diary/core/report/options';
import Share from 'lucide-react-native/icons/share';
import { common } from '@/text/common';
import { reportText as text } from '@/text/report';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { useExport, type ExportState } from './useExport';
import { useLastReport } from './useLastReport';

export function ExportFooter({ options }: { options: ReportOptions }) {
  const { state, start, cancel } = useExport(options);
  if (state.name === 'making')
    return (
      <>
        <Inline spread>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {text.making}
          </Text>
          <Button kind="quiet" label={common.cancel} onPress={cancel} />
        </Inline>
        <ProgressBar label={text.making} value={state.progress} />
      </>
    );
  return (
    <>
      {state.name === 'failed' && <Notice tone="danger" text={state.message} />}
      {state.name === 'made' && <MadeNotice {...state} options={options} />}
      <Button large icon={Share} label={text.export} onPress={start} />
    </>
  );
}

function MadeNotice({ options, pages }: Extract<ExportState, { name: 'made' }> & { options: ReportOptions }) {
  const { isNewer, skipsDays, moveTo } = useLastReport();
  const sentences = [
    text.made(pages),
    isNewer(options) && (skipsDays(options) ? text.sent.skipsDays : text.sent.question),
  ];
  return (
    <Notice announced tone="good" text={sentences.filter(Boolean).join(' ')}>
      {isNewer(options) && (
        <Button kind="secondary" label={text.sent.mark} onPress={() => moveTo(options, text.sent.marked)} />
      )}
    </Notice>
  );
}
