import { dayLogs, emptyDayLog } from '@gut-diary/core/diary/days';
import { answerCheckIn } from '@gut-diary/core/diary/edits/checkIn';
import { isNoteTooLong } from '@gut-diary/core/diary/edits/note';
import { blankCheckIn } from '@gut-diary/core/diary/records/checkIn';
import { formatDay } from '@gut-diary/core/text/format';
import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useDraft } from '@/state/draft';
import { useSlice } from '@/state/query';
import type { Opened } from '@/state/sheets';
import { Button } from '@/ui/Button';
import { NoteField } from '@/ui/NoteField';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { ReadFailed } from '@/ui/States';
import { GutFields, LeftOutField, SleepField } from './CheckInFields';
import { PeriodField } from './PeriodField';

export function CheckInSheet({ request, onClose }: { request: Opened<'checkIn'>; onClose: () => void }) {
  const { day } = request;
  const sheet = useRef<SheetHandle>(null);
  const { data: slice, failed, retry } = useSlice({ from: day, to: day });
  const draft = useDraft(request, slice?.checkIns[0] ?? blankCheckIn(day));
  const { value: checkIn, seen } = draft;
  const date = formatDay(day);
  const title = t`Check in, ${date}`;

  if (failed)
    return (
      <Sheet title={title} onClose={onClose} {...draft.guard}>
        <ReadFailed retry={retry} />
      </Sheet>
    );
  if (!slice) return null;
  const [log = emptyDayLog(day)] = dayLogs(slice);
  const field = { checkIn, onChange: draft.change };

  async function submit() {
    if (isNoteTooLong(checkIn.note, seen.note)) return;
    const note = checkIn.note === seen.note ? seen.note : checkIn.note.trim();
    const answers = { ...checkIn, note, noStool: checkIn.noStool && !log.stools.length };
    if (await draft.save((writer) => answerCheckIn(writer, day, answers, seen), t`Check-in saved`))
      sheet.current?.close();
  }

  return (
    <Sheet
      ref={sheet}
      title={title}
      onClose={onClose}
      {...draft.guard}
      footer={<Button large label={t`Save`} onPress={submit} />}
    >
      <GutFields {...field} log={log} />
      <SleepField {...field} />
      <PeriodField {...field} seen={seen} periods={slice.periods} />
      <LeftOutField {...field} />
      <NoteField value={checkIn.note} original={seen.note} onChange={(note) => draft.change({ note })} />
    </Sheet>
  );
}
