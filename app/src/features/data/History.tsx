import { IMPORTS_KEY, undoImport, type PastImport } from '@gut-diary/core/files/import/history';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { formatDate } from '@gut-diary/core/text/format';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { ANALYSIS_KEY } from '@/state/analysis';
import { useDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';

export function History() {
  const imports = useLocal<PastImport[]>(useDiary(), IMPORTS_KEY).data;
  const [undoing, setUndoing] = useState<PastImport | null>(null);
  return (
    <>
      {imports ? (
        <Section title={t`Earlier imports`}>
          <List>
            {imports.map((past) => (
              <Row
                key={past.id}
                title={past.files.join(', ')}
                detail={`${plural({ count: past.count }, { one: '# entry', other: '# entries' })} · ${formatDate(dayOf(localMoment(past.at), 0))}`}
              >
                <Button
                  kind="quiet"
                  label={t`Undo`}
                  spokenLabel={t`Undo the import of ${{ files: past.files.join(', ') }}`}
                  onPress={() => setUndoing(past)}
                />
              </Row>
            ))}
          </List>
        </Section>
      ) : null}
      {undoing && <UndoSheet past={undoing} onClose={() => setUndoing(null)} />}
    </>
  );
}

interface UndoProps {
  past: PastImport;
  onUndone?: () => void;
  onClose: () => void;
}

export function UndoSheet({ past, onUndone, onClose }: UndoProps) {
  const save = useSave();
  async function undo(writer: Writer) {
    await undoImport(writer, past.id);
    // Or Home would go on naming a trigger that was found in those entries.
    await writer.setLocal(ANALYSIS_KEY, null);
  }
  return (
    <ConfirmSheet
      title={t`Undo this import?`}
      text={plural(
        { count: past.count },
        {
          one: 'This removes the # entry that it added. Any that you have edited since stay, as do all your other entries.',
          other:
            'This removes the # entries that it added. Any that you have edited since stay, as do all your other entries.',
        },
      )}
      confirm={t`Undo import`}
      onConfirm={async () => (await save(undo, t`Import undone`)) && onUndone?.()}
      onClose={onClose}
    />
  );
}
