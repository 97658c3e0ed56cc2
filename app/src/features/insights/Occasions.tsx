import type { FoodDetail, Occasion } from '@gut-diary/core/evidence/triggers/detail';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, formatTime } from '@/text/format';
import { insights } from '@/text/insights';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

const text = insights.food;
const PAGE = 10;

/** The entries behind a result. */
export function Occasions({ detail: { occasions, hours } }: { detail: FoodDetail }) {
  const [shown, setShown] = useState(PAGE);
  if (!occasions.length) return null;
  return (
    <Section title={text.occasions}>
      <Text variant="small" color="muted">
        {text.occasionsNote(hours)}
      </Text>
      <List>
        {occasions.slice(0, shown).map((occasion) => (
          <OccasionRow key={occasion.at} occasion={occasion} />
        ))}
        {occasions.length > shown && (
          <Button kind="quiet" label={text.more} onPress={() => setShown(shown + 2 * PAGE)} />
        )}
      </List>
    </Section>
  );
}

const checkInSummary = ({ noStool, pain, bloating, nausea }: CheckIn) =>
  [
    noStool && t`No stool`,
    pain !== null && (pain ? t`Pain ${pain} of 10` : t`No pain`),
    bloating !== null && [t`No bloating`, t`Mild bloating`, t`Moderate bloating`, t`Severe bloating`][bloating],
    nausea !== null && [t`No nausea`, t`Mild nausea`, t`Moderate nausea`, t`Severe nausea`][nausea],
  ]
    .filter(Boolean)
    .join(' · ');

function OccasionRow({ occasion }: { occasion: Occasion }) {
  const styles = useStyles();
  const { at, day, recalled, approximate, events, checkIns } = occasion;
  const time = approximate ? text.about(formatTime(occasion)) : formatTime(occasion);
  const title = [formatDate(day), time, recalled && text.recalled].filter(Boolean).join(', ');
  const lines = [
    ...events.map((event) => ({
      id: event.id,
      words: text.followed(event, event.untimed ? 0 : event.at - at),
      mark: event.bristol ? { backgroundColor: bristolColor(event.bristol).fill } : styles.gas,
    })),
    ...checkIns.map((checkIn) => ({
      id: checkIn.id,
      words: text.checkIn(checkIn.day, checkInSummary(checkIn)),
      mark: styles.checkIn,
    })),
  ];
  return (
    <Tap
      label={`${title}: ${lines.map(({ words }) => words).join('; ') || text.nothingFollowed}`}
      onPress={() => router.navigate(`/day/${day}`)}
      style={styles.row}
    >
      <Text variant="label">{title}</Text>
      {lines.map(({ id, words, mark }) => (
        <Inline key={id}>
          <View style={[styles.mark, mark]} />
          <Text variant="small" style={styles.line}>
            {words}
          </Text>
        </Inline>
      ))}
      {!lines.length && (
        <Text variant="small" color="muted">
          {text.nothingFollowed}
        </Text>
      )}
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
  mark: { width: 12, height: 12, borderRadius: 3 },
  gas: { borderRadius: radius.round, borderWidth: 2, borderColor: colors.outline },
  checkIn: { borderWidth: 2, borderColor: colors.outline },
  line: { flex: 1 },
}));
