import { useDeferredValue, useMemo, useState, type ComponentType } from 'react';
import { useNow } from '@/state/clock';
import { useWhenIdle } from '@/state/idle';
import { closeSheet, useOpenSheet, type Opened, type SheetRequest } from '@/state/sheets';
import { Standby } from '@/ui/SheetLayers';

interface Props<Request extends SheetRequest> {
  /** What Home's button asks for. */
  usual: Request;
  sheet: ComponentType<{ request: Opened<Request>; onClose: () => void }>;
}

const kindOf = (request: SheetRequest) => (request.name === 'event' ? request.kind : request.name);
const editedIn = (request: SheetRequest | null) => (request?.name === 'event' ? request.event : undefined);

/** Keeps a blank sheet drawn and out of sight, so that its button has only to slide it in. */
export function WaitingSheet<Request extends SheetRequest>({ usual, sheet: Sheet }: Props<Request>) {
  const asked = useOpenSheet(({ sheet }) =>
    sheet && kindOf(sheet) === kindOf(usual) ? (sheet as Opened<Request>) : null,
  );
  const mayPrepare = useOpenSheet((sheets) => sheets.mayPrepare);
  const now = useNow();
  const blank = useMemo(() => ({ ...usual, openedAt: now }), [usual, now]);
  const request = asked ?? blank;

  // A sheet is used once, so that nothing of one entry is left for the next.
  const [last, setLast] = useState({ asked, round: 0 });
  if (last.asked !== asked) setLast({ asked, round: last.round + (last.asked || editedIn(asked) ? 1 : 0) });
  const isPrepared = useWhenIdle(mayPrepare ? last.round : null) === last.round;

  // Where only the time of opening is new, the sheet slides in first and is drawn again after.
  const drawn = useDeferredValue(request);
  const looksTheSame = drawn.day === request.day && editedIn(drawn) === editedIn(request);

  return (
    (asked || isPrepared) && (
      <Standby value={{ isOpen: asked !== null }}>
        <Sheet key={last.round} request={looksTheSame ? drawn : request} onClose={closeSheet} />
      </Standby>
    )
  );
}
