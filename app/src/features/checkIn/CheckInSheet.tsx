import { answerCheckIn } from '@gut-diary/core/diary/edits/checkIn';
import { blankCheckIn, type CheckIn } from '@gut-diary/core/diary/records/checkIn';
import type { Day } from '@gut-diary/core/time/day';
import { useRef, useState } from 'react';
import { useSlice } from '@/state/query';
import { useSave } from '@/state/save';
import { checkInText as text } from '@/text/checkIn';
import { common } from '@/text/common';
import { Button } from '@/ui/Button';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ReadFailed } from '@/ui/States';
import { CheckInFields } from './CheckInFields';

interface Props {
  request: { day: Day };
  onClose: () => void;
}

export function CheckInSheet({ request: { day }, onClose }: Props) {
  const save = useSave();
  const sheet = useRef<SheetHandle>(null);
  const { data: slice, failed, retry } = useSlice({ from: day, to: day });
  const [changes, setChanges] = useState<Partial<CheckIn>>({});
  // As it was when typing began, so that a note which arrives meanwhile is kept too.
  const [seen, setSeen] = useState<CheckIn>();

  if (failed)
    return (
      <Sheet title={text.title(day)} onClose={onClose}>
        <ReadFailed retry={retry} />
      </Sheet>
    );
  if (slice?.range.from !== day) return null;

  const stored = slice.checkIns[0] ?? blankCheckIn(day);
  const checkIn = { ...stored, ...changes };
  const hasStools = slice.events.some(({ kind }) => kind === 'bowel');

  async function submit() {
    const answers = {
      ...changes,
      ...(hasStools && { noStool: false }),
      ...(changes.note && { note: changes.note.trim() }),
    };
    if (await save((writer) => answerCheckIn(writer, day, answers, seen && { ...stored, note: seen.note }), text.saved))
      sheet.current?.close();
  }

  return (
    <Sheet
      ref={sheet}
      title={text.title(day)}
      onClose={onClose}
      unsaved={checkIn.note.trim() !== stored.note.trim()}
      footer={<Button large label={common.save} onPress={submit} />}
    >
      <CheckInFields
        checkIn={checkIn}
        hasStools={hasStools}
        onChange={(change) => {
          if ('note' in change) setSeen(seen ?? stored);
          setChanges((earlier) => ({ ...earlier, ...change }));
        }}
      />
    </Sheet>
  );
}
