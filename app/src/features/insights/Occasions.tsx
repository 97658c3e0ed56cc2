import type { FoodDetail, Occasion } from '@gut-diary/core/evidence/triggers/detail';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import type { CheckIn } from '@gut-diary/core/diary/records/checkIn';
import type { GutEvent } from '@gut-diary/core/diary/records/event';
import { symptomName, type Symptom } from '@gut-diary/core/diary/records/symptom';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { formatDate, formatDay, formatDuration, formatTime } from '@gut-diary/core/text/format';
import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { gasTitle } from '@/text/entry';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Card';
import { List } from '@/ui/List';
import { Inline } from '@/ui/Stack';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed } from '@/ui/theme';

const PAGE = 10;

/** The entries behind a result. */
export function Occasions({ detail: { occasions, hours } }: { detail: FoodDetail }) {
  const [shown, setShown] = useState(PAGE);
  if (!occasions.length) return null;
  return (
    <Section title={t`Each time, and what followed`}>
      <Text variant="small" color="muted">
        {plural(hours, {
          one: 'Entries in the hour after each time. Tap one to open its day.',
          other: 'Entries in the # hours after each time. Tap one to open its day.',
        })}
      </Text>
      <List>
        {occasions.slice(0, shown).map((occasion) => (
          <OccasionRow key={occasion.at} occasion={occasion} />
        ))}
        {occasions.length > shown && (
          <Button kind="quiet" label={t`Show earlier times`} onPress={() => setShown(shown + 2 * PAGE)} />
        )}
      </List>
    </Section>
  );
}

const facts = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(', ');

function checkInLine({ day, noStool, pain, bloating, nausea }: CheckIn): string {
  const date = formatDay(day);
  const answers = facts(
    noStool && t`No bowel movement`,
    pain !== null && (pain ? t`Pain ${pain} of 10` : t`No pain`),
    bloating !== null && [t`No bloating`, t`Mild bloating`, t`Moderate bloating`, t`Severe bloating`][bloating],
    nausea !== null && [t`No nausea`, t`Mild nausea`, t`Moderate nausea`, t`Severe nausea`][nausea],
  );
  return t`Check-in of ${date}: ${answers}`;
}

function entryLine(entry: GutEvent | Symptom): string {
  if (entry.type === 'symptom') {
    const { name, severity } = entry;
    return facts(capitalised(symptomName(name)), severity !== null && t`${severity} of 10`);
  }
  const { kind, bristol, gasIntensity, pain, urgency } = entry;
  const name = kind === 'gas' ? gasTitle(gasIntensity) : bristol ? t`Type ${bristol}` : t`Stool, type not known`;
  return facts(name, pain && t`pain`, urgency && t`urgent`);
}

function later(entry: GutEvent | Symptom, since: number): string {
  const [what, duration] = [entryLine(entry), formatDuration(entry.at - since)];
  return entry.untimed || entry.at === since ? what : t`${what}, ${duration} later`;
}

function OccasionRow({ occasion }: { occasion: Occasion }) {
  const styles = useStyles();
  const { at, day, words, recalled, approximate, events, symptoms, checkIns } = occasion;
  const time = formatTime(occasion);
  const title = facts(formatDate(day), approximate ? t`about ${time}` : time, recalled && t`noted with an entry`);
  const lines = [
    ...[...events, ...symptoms]
      .sort((a, b) => a.at - b.at)
      .map((entry) => ({
        id: entry.id,
        text: later(entry, at),
        mark:
          entry.type === 'event' && entry.bristol
            ? { backgroundColor: bristolColor(entry.bristol).fill }
            : styles.round,
      })),
    ...checkIns.map((checkIn) => ({ id: checkIn.id, text: checkInLine(checkIn), mark: styles.checkIn })),
  ];
  return (
    <Tap
      label={`${facts(title, words)}: ${lines.map(({ text }) => text).join('; ') || t`Nothing logged`}`}
      onPress={() => router.navigate(`/day/${day}`)}
      style={styles.row}
    >
      <Text variant="label">{title}</Text>
      {words ? (
        <Text variant="small" color="muted" numberOfLines={2}>
          {words}
        </Text>
      ) : null}
      {lines.map(({ id, text, mark }) => (
        <Inline key={id}>
          <View style={[styles.mark, mark]} />
          <Text variant="small" style={styles.line}>
            {text}
          </Text>
        </Inline>
      ))}
      {!lines.length && (
        <Text variant="small" color="muted">
          {t`Nothing logged`}
        </Text>
      )}
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  row: { gap: space.xs, paddingHorizontal: space.l, paddingVertical: space.m },
  mark: { width: 12, height: 12, borderRadius: 3 },
  round: { borderRadius: radius.round, borderWidth: 2, borderColor: colors.outline },
  checkIn: { borderWidth: 2, borderColor: colors.outline },
  line: { flex: 1 },
}));
