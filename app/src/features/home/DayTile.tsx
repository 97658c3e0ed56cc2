import { dominantType } from '@gut-diary/core/diary/bristol';
import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { isConfirmedEmpty, isLogged, passings, type DayLog } from '@gut-diary/core/diary/days';
import { formatSpokenDay } from '@gut-diary/core/text/format';
import type { Day } from '@gut-diary/core/time/day';
import { plural, t } from '@lingui/core/macro';
import { Text, View } from 'react-native';
import { Tap } from '@/ui/Tap';
import { radius, schemes, SERIF, themed, useColors } from '@/ui/theme';
import { BloodDrop, GasDot, Strokes } from './Marks';

export const TILE_GAP = 4;

export const tileFacts = (log: DayLog) => ({
  type: dominantType(log.stools),
  stools: log.stools.length,
  gas: log.gas.length > 0,
  blood: passings(log).some(({ blood }) => blood !== null),
  none: isConfirmedEmpty(log),
  logged: isLogged(log) || log.doses.length > 0,
});

type Props = Partial<ReturnType<typeof tileFacts>> & { day: Day; today: Day; onOpen: (day: Day) => void };

const typeInWords = (bristol: number) => t`type ${bristol}`;

function spokenLabel({ day, today, type, stools = 0, gas, blood, none, logged }: Props): string {
  const state = stools
    ? [type && typeInWords(type), plural(stools, { one: '# stool', other: '# stools' })]
    : none
      ? [t`no bowel movement`]
      : logged
        ? [t`no stool logged`]
        : day <= today
          ? [t`nothing logged`]
          : [];
  return [
    formatSpokenDay(day),
    ...state,
    gas && t({ message: 'gas', comment: 'Flatulence' }),
    blood && t`blood`,
    day === today && t`today`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function DayTile(props: Props) {
  const { day, today, type, stools = 0, gas, blood, none, logged } = props;
  const styles = useStyles();
  const colors = useColors();
  if (day > today && !logged)
    return (
      <View accessible role="button" aria-disabled aria-label={spokenLabel(props)} style={styles.tile}>
        <DayNumber day={day} ink={`${colors.muted}73`} />
      </View>
    );

  const scale = type ? bristolColor(type) : null;
  const ink = scale?.text ?? (logged || day === today ? colors.text : colors.muted);
  const ground = scale
    ? [styles.filled, { backgroundColor: scale.fill }]
    : none
      ? styles.none
      : logged
        ? styles.logged
        : styles.missed;

  return (
    <>
      <Tap
        label={spokenLabel(props)}
        hitSlop={TILE_GAP / 2}
        onPress={() => props.onOpen(day)}
        style={[styles.tile, ground]}
      >
        {day === today && <View style={styles.today} />}
        <DayNumber day={day} ink={ink} />
        {stools > 0 && <Strokes count={stools} ink={ink} />}
        {gas && <GasDot ink={ink} style={styles.gas} />}
        {blood && <BloodDrop style={styles.blood} />}
      </Tap>
      {/* Over the button and not in it: voice control knows a button by the words that it holds, here the date. */}
      {(type || none) && (
        <View aria-hidden style={styles.corner}>
          <Text maxFontSizeMultiplier={1.2} style={[styles.type, { color: ink }]}>
            {type ?? '–'}
          </Text>
        </View>
      )}
    </>
  );
}

function DayNumber({ day, ink }: { day: Day; ink: string }) {
  return (
    <Text maxFontSizeMultiplier={1.3} style={[useStyles().date, { color: ink }]}>
      {Number(day.slice(8))}
    </Text>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: 4,
    paddingLeft: 6,
    paddingBottom: 8,
    borderRadius: radius.s + 2,
  },
  // On a dark page, the edge is what tells type 1 from a missed day for colour-blind eyes.
  filled: colors === schemes.dark ? { boxShadow: 'inset 0 0 0 1px rgba(255, 255, 255, 0.3)' } : {},
  missed: { backgroundColor: colors.sunken },
  logged: { backgroundColor: colors.rule },
  none: { backgroundColor: colors.card, boxShadow: `inset 0 0 0 1.5px ${colors.outline}` },
  today: {
    pointerEvents: 'none',
    position: 'absolute',
    inset: -3,
    borderRadius: radius.s + 5,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  date: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
  corner: { position: 'absolute', right: 7, bottom: 2, pointerEvents: 'none' },
  type: { fontFamily: SERIF, fontSize: 19, lineHeight: 24 },
  gas: { position: 'absolute', top: 8, right: 8 },
  blood: { position: 'absolute', top: 19, left: 6 },
}));
