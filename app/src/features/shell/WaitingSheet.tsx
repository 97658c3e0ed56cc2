import { useDeferredValue, useMemo, useState, type ComponentType } from 'react';
import { useNow } from '@/state/clock';
import { useWhenIdle } from '@/state/idle';
import { closeSheet, useOpenSheet, type Opened, type SheetRequest } from '@/state/sheets';
import { Standby } from '@/ui/SheetLayers';

interface Props<Request extends SheetRequest> {
  /** What its button asks for. Without a day, it is for the day on screen. */
  usual: Request;
  sheet: ComponentType<{ request: Opened<Request>; onClose: () => void }>;
}

const kindOf = (request: SheetRequest) => (request.name === 'event' ? request.kind : request.name);
const editedIn = (request: SheetRequest) => (request.name === 'event' ? request.event : undefined);

/** Keeps a blank sheet drawn and out of sight, so that its button has only to slide it in. */
export function WaitingSheet<Request extends SheetRequest>({ usual, sheet: Sheet }: Props<Request>) {
  const asked = useOpenSheet(({ sheet }) =>
    sheet && kindOf(sheet) === kindOf(usual) ? (sheet as Opened<Request>) : null,
  );
  const mayPrepare = useOpenSheet((sheets) => sheets.mayPrepare);
  const day = useWhenIdle(useOpenSheet((sheets) => sheets.expectedDay)) ?? undefined;
  const now = useNow();
  const blank = useMemo(() => ({ day, ...usual, openedAt: now }), [usual, day, now]);

  // A sheet is used once, so that nothing of one entry is left for the next.
  const [last, setLast] = useState({ asked, round: 0 });
  if (last.asked !== asked) setLast({ asked, round: last.round + (last.asked ? 1 : 0) });
  const isPrepared = useWhenIdle(mayPrepare ? last.round : null) === last.round;

  // Where only the time of opening is new, the sheet slides in first. Another day or an entry is drawn first.
  const drawn = useDeferredValue(asked ?? blank);
  const isOpen = asked !== null && drawn.day === asked.day && editedIn(drawn) === editedIn(asked);

  return (
    (asked || isPrepared) && (
      <Standby value={{ isOpen }}>
        <Sheet key={last.round} request={drawn} onClose={closeSheet} />
      </Standby>
    )
  );
}
