import Share from 'lucide-react-native/icons/share';
import { common } from '@/text/common';
import { reportText as text } from '@/text/report';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Inline } from '@/ui/Stack';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import type { ExportState } from './useExport';

interface Props {
  state: ExportState;
  onExport: () => Promise<void>;
  onCancel: () => void;
}

export function ExportFooter({ state, onExport, onCancel }: Props) {
  if (state.name === 'making')
    return (
      <>
        <Inline spread>
          <Text variant="strong" style={{ flexShrink: 1 }}>
            {text.making}
          </Text>
          <Button kind="quiet" label={common.cancel} onPress={onCancel} />
        </Inline>
        <ProgressBar label={text.making} value={state.progress} />
      </>
    );
  return (
    <>
      {state.name === 'failed' && <Notice tone="danger" text={state.message} />}
      {state.name === 'made' && (
        <Notice
          announced
          tone={state.hasMissingCharacters ? 'caution' : 'good'}
          text={`${text.made(state.pages)}${state.hasMissingCharacters ? ` ${text.missingCharacters}` : ''}`}
        />
      )}
      <Button large icon={Share} label={text.export} onPress={onExport} />
    </>
  );
}
