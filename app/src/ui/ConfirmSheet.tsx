import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { Button } from './Button';
import { Sheet, type SheetHandle } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  text: string;
  /** Names what will happen, such as "Remove post". */
  confirm: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, text, confirm, onConfirm, onClose }: Props) {
  const sheet = useRef<SheetHandle>(null);
  const footer = (
    <>
      <Button
        large
        kind="danger"
        label={confirm}
        onPress={async () => {
          await onConfirm();
          sheet.current?.close();
        }}
      />
      <Button kind="quiet" label={t`Cancel`} onPress={() => sheet.current?.close()} />
    </>
  );
  return (
    <Sheet ref={sheet} title={title} onClose={onClose} footer={footer}>
      <Text>{text}</Text>
    </Sheet>
  );
}
