import { INTERRUPTIONS, type Challenge, type ChallengeStop } from '@gut-diary/core/diary/records/programme';
import { stopChallenge } from '@gut-diary/core/evidence/foodTests/programme/actions';
import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { useToday } from '@/state/clock';
import { useWithUndo } from '@/state/save';
import { Section } from '@/ui/Card';
import { List, Row } from '@/ui/List';
import { Sheet, type SheetHandle } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export function StopSheet({ challenge, onClose }: { challenge: Challenge; onClose: () => void }) {
  const [withUndo, today] = [useWithUndo(), useToday()];
  const sheet = useRef<SheetHandle>(null);
  const stop = async (reason: ChallengeStop) =>
    (await withUndo((writer) => stopChallenge(writer, challenge, today, reason), t`Challenge stopped`)) &&
    sheet.current?.close();
  const titles = {
    illness: t`I am ill`,
    slip: t`I had other high-FODMAP food`,
    period: t`My period has begun`,
    travel: t`I am going away`,
  };
  return (
    <Sheet ref={sheet} title={t`Stop this challenge`} onClose={onClose}>
      <List>
        <Row
          title={t`I have clear symptoms`}
          detail={t`Have no more of the food. Log the symptoms too, since the result is read from your entries.`}
          onPress={() => stop('symptoms')}
        />
      </List>
      <Text variant="small" color="muted">
        {t`A little more wind is normal, and no reason to stop. For severe pain or blood, see a doctor.`}
      </Text>
      <Section title={t`Try it again later`}>
        <List>
          {INTERRUPTIONS.map((reason) => (
            <Row key={reason} title={titles[reason]} onPress={() => stop(reason)} />
          ))}
        </List>
      </Section>
    </Sheet>
  );
}
