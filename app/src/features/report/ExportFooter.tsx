import type { ReportOptions } from '@gut-diary/core/report/options';
import type { Language } from '@gut-diary/core/text/i18n';
import { t } from '@lingui/core/macro';
import Share from 'lucide-react-native/icons/share';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { MadeNotice } from './MadeNotice';
import { useExport } from './useExport';

interface Props {
  options: ReportOptions;
  language: Language;
  /** The form shows why, and a press scrolls to that. */
  isRefused: boolean;
  onMade: () => void;
}

export function ExportFooter({ options, language, isRefused, onMade }: Props) {
  const { state, start, cancel } = useExport(options, language, onMade);
  if (state.name === 'making')
    return (
      <>
        <Inline spread>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {t`Making your report`}
          </Text>
          <Button kind="quiet" label={t`Cancel`} onPress={cancel} />
        </Inline>
        <ProgressBar label={t`Making your report`} value={state.progress} />
      </>
    );
  return (
    <>
      {state.name === 'failed' && <Notice tone="danger" text={state.message} />}
      {state.name === 'made' && <MadeNotice range={options.range} pages={state.pages} at={state.at} />}
      <Button large icon={Share} label={t`Export PDF`} onPress={() => isRefused || start()} />
    </>
  );
}
