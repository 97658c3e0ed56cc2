import { DAYS_NEEDED } from '@gut-diary/core/evidence/triggers/result';
import { addDays } from '@gut-diary/core/time/day';
import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { useToday } from '@/state/clock';
import { useDiary, useProfile } from '@/state/diary';
import { useDiaryQuery, useLocal } from '@/state/query';
import { useSave } from '@/state/save';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DiagnosesQuestion, TroublesQuestion } from './Questions';

const DONE_KEY = 'firstRun.1';

/** A card and not a gate, so that logging is possible at once. It is for a diary's first fortnight. */
export function FirstRunCard() {
  const [save, today] = [useSave(), useToday()];
  const { troubles } = useProfile().settings;
  const { data: isDone } = useLocal<boolean>(useDiary(), DONE_KEY);
  const { data: span } = useDiaryQuery((reader) => reader.span(), []);
  const [isAsking, setIsAsking] = useState(false);
  const sheet = useRef<SheetHandle>(null);
  const finish = () => save((writer) => writer.setLocal(DONE_KEY, true));

  const isYoung = span === null || (span !== undefined && span.from > addDays(today, -DAYS_NEEDED));
  // Troubles may have been given in About me, or on another device.
  const isShown = isYoung && isDone === null && (isAsking || !troubles.length);
  return (
    <>
      {isShown && (
        <Card style={{ gap: space.xs, paddingBottom: space.xs }}>
          <Text variant="small">
            {t`Log stools, meals and symptoms as they come: a first review follows on day three, and foods are rated after ${DAYS_NEEDED} logged days.`}
          </Text>
          <Inline wrap spread style={{ marginHorizontal: -space.s }}>
            <Button kind="quiet" label={t`Set up in two questions`} onPress={() => setIsAsking(true)} />
            <Button kind="quiet" label={t`Skip`} spokenLabel={t`Skip the questions`} onPress={finish} />
          </Inline>
        </Card>
      )}
      {isAsking && (
        <Sheet
          ref={sheet}
          title={t`Make it yours`}
          onClose={() => setIsAsking(false)}
          footer={<Button large label={t`Done`} onPress={async () => (await finish()) && sheet.current?.close()} />}
        >
          <Text color="muted">{t`Both are optional, and you can change them under About me.`}</Text>
          <TroublesQuestion />
          <DiagnosesQuestion />
        </Sheet>
      )}
    </>
  );
}
