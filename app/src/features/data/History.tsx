import { IMPORTS_KEY, undoImport, type PastImport } from '@gut-diary/core/files/import/history';
import type { Writer } from '@gut-diary/core/diary/store/writer';
import { dayOf } from '@gut-diary/core/time/day';
import { localMoment } from '@gut-diary/core/time/moment';
import { useState } from 'react';
import { ANALYSIS_KEY } from '@/state/analysis';
import { useDiary } from '@/state/diary';
import { useLocal } from '@/state/query';
import { useSave } from '@/state/save';
import { common } from '@/text/common';
import { importText } from '@/text/data';
import { formatDate } from '@/text/format';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';

const text = importText.history;

export function History() {
  const imports = useLocal<PastImport[]>(useDiary(), IMPORTS_KEY).data;
  const [undoing, setUndoing] = useState<PastImport | null>(null);
  return (
    <>
      {imports ? (
        <Section title={text.title}>
          <List>
            {imports.map((past) => (
              <Row
                key={past.id}
                title={past.files.join(', ')}
                detail={`${common.entries(past.count)} · ${formatDate(dayOf(localMoment(past.at), 0))}`}
              >
                <Button
                  kind="quiet"
                  label={common.undo}
                  spokenLabel={text.undo(past.files.join(', '))}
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
      title={text.question}
      text={text.effect(past.count)}
      confirm={text.confirm}
      onConfirm={async () => (await save(undo, text.undone)) && onUndone?.()}
      onClose={onClose}
    />
  );
}
