import { useDeferredValue, useMemo, useState } from 'react';
import { useNow } from '@/state/clock';
import { useWhenIdle } from '@/state/idle';
import { closeSheet, useOpenSheet } from '@/state/sheets';
import { Standby } from '@/ui/SheetLayers';
import { EventSheet } from './EventSheet';
import type { EventRequest } from './useEventForm';

/** Keeps both log sheets drawn and out of sight, so that Log and Gas have only to slide one in. */
export const LogSheets = () => (
  <>
    <LogSheet kind="bowel" />
    <LogSheet kind="gas" />
  </>
);

function LogSheet({ kind }: Pick<EventRequest, 'kind'>) {
  const asked = useOpenSheet(({ sheet }) => (sheet?.name === 'event' && sheet.kind === kind ? sheet : null));
  const mayPrepare = useOpenSheet((sheets) => sheets.mayPrepare);
  const now = useNow();
  const blank = useMemo((): EventRequest => ({ name: 'event', kind, openedAt: now }), [kind, now]);
  const request = asked ?? blank;

  // A sheet is used once, so that nothing of one entry is left for the next.
  const [last, setLast] = useState({ asked, round: 0 });
  if (last.asked !== asked) setLast({ asked, round: last.round + Number(Boolean(last.asked ?? asked?.event)) });
  const isPrepared = useWhenIdle(mayPrepare ? last.round : null) === last.round;

  // Where only the time of opening is new, the sheet slides in first and is drawn again after.
  const drawn = useDeferredValue(request);
  const looksTheSame = drawn.day === request.day && drawn.event === request.event;

  return (
    (asked || isPrepared) && (
      <Standby value={{ isOpen: asked !== null }}>
        <EventSheet key={last.round} request={looksTheSame ? drawn : request} onClose={closeSheet} />
      </Standby>
    )
  );
}
