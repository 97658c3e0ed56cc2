import { BACKED_UP_KEY } from '@gut-diary/core/files/backup/reminder';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useState } from 'react';
import { useOwnDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { backup as text } from '@/text/backup';
import { common } from '@/text/common';
import { formatDate, formatNumber } from '@/text/format';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List, Row, SwitchRow } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { ProgressBar } from '@/ui/States';
import { Text } from '@/ui/Text';
import { Intro } from './Intro';
import { EnterCodeScreen, KeepCodeScreen, ShowCodeRow } from './RecoveryCode';
import { useBackup, type Opened } from './useBackup';

export function BackupScreen() {
  const madeAt = useLocal<number>(useOwnDiary(), BACKED_UP_KEY).data;
  const { step, cancel, make, makeWith, confirmSaved, pick, openWith, restore } = useBackup();

  if (step.name === 'newCode') return <KeepCodeScreen title={text.title} onDone={makeWith} onCancel={cancel} />;
  if (step.name === 'enterCode')
    return (
      <EnterCodeScreen
        title={text.title}
        reason={text.needsCode}
        keyIds={[step.keyId]}
        onDone={(key) => openWith(step.bytes, key)}
        onCancel={cancel}
      />
    );
  if (step.name === 'preview')
    return <Preview {...step} onRestore={(bringBack) => restore(step, bringBack)} onCancel={cancel} />;

  const working = step.name === 'working';
  return (
    <Screen title={text.title} footer={<Button large label={text.make} disabled={working} onPress={make} />}>
      <Intro icon={FileLock} {...text.intro}>
        <Text variant="label">{madeAt ? text.last(formatDate(dayOf(localMoment(madeAt), 0))) : text.never}</Text>
      </Intro>
      {step.name === 'failed' && <Notice tone="danger" text={text.faults[step.fault]} />}
      {step.name === 'handedOver' && (
        <Notice title={text.saved.title} text={text.saved.text}>
          <Button label={text.saved.confirm} onPress={confirmSaved} />
        </Notice>
      )}
      {step.name === 'restored' && <Notice tone="good" {...text.restored(step.count)} />}
      {working ? (
        <ProgressBar label={step.label} value={step.progress} />
      ) : (
        <List>
          <Row icon={ArchiveRestore} title={text.restore} onPress={pick} />
          {madeAt ? <ShowCodeRow /> : null}
        </List>
      )}
    </Screen>
  );
}

function Preview({
  preview,
  onRestore,
  onCancel,
}: Opened & { onRestore: (bringBack: boolean) => unknown; onCancel: () => void }) {
  const [bringBack, setBringBack] = useState(false);
  const footer = (
    <>
      <Button large label={text.preview.confirm} onPress={() => onRestore(bringBack)} />
      <Button kind="quiet" label={common.cancel} onPress={onCancel} />
    </>
  );
  return (
    <Screen title={text.title} footer={footer}>
      <Section title={text.preview.title} note={text.preview.note}>
        <List>
          {(['added', 'updated', 'kept', 'removed'] as const)
            .filter((effect) => effect === 'added' || preview[effect])
            .map((effect) => (
              <Row key={effect} title={text.preview.rows[effect]} value={formatNumber(preview[effect])} />
            ))}
          {preview.deleted > 0 && (
            <SwitchRow
              title={text.preview.bringBack(preview.deleted)}
              detail={text.preview.bringBackDetail}
              on={bringBack}
              onChange={setBringBack}
            />
          )}
        </List>
      </Section>
    </Screen>
  );
}
