import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import type { IconShape } from '@/ui/Icon';
import { Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';

/** A row that opens its control in a sheet. */
export function SheetRow({ children, ...row }: { icon: IconShape; title: string; value: string; children: ReactNode }) {
  const sheet = useRef<SheetHandle>(null);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          ref={sheet}
          title={row.title}
          onClose={() => setOpen(false)}
          footer={<Button large label={t`Done`} onPress={() => sheet.current?.close()} />}
        >
          {children}
        </Sheet>
      )}
    </>
  );
}
