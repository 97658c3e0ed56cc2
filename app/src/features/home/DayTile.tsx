import { bristolColor } from '@gut-diary/core/diary/bristolColors';
import { gradeOf } from '@gut-diary/core/diary/strength';
import { strengthColor } from '@gut-diary/core/diary/strengthColors';
import { isFelt } from '@gut-diary/core/diary/worst';
import type { Day } from '@gut-diary/core/time/day';
import { Text, View } from 'react-native';
import { BristolShape } from '@/ui/BristolPicture';
import { StrengthBars } from '@/ui/StrengthBars';
import { Tap } from '@/ui/Tap';
import { radius, schemes, themed, useColors, useScheme } from '@/ui/theme';
import { BloodDrop, GasDot, PeriodMark, SymptomMark } from './Marks';
import type { MonthView } from './shownMonth';
import { spokenLabel, type TileFacts } from './tileFacts';

export const TILE_GAP = 4;

interface Props {
  facts: TileFacts;
  view: MonthView;
  today: Day;
  onOpen: (day: Day) => void;
}

export function DayTile({ facts, view, today, onOpen }: Props) {
  const { day, type, stools, gas, blood, logged, worst, isPeriod } = facts;
  const [styles, colors, scheme] = [useStyles(), useColors(), useScheme()];
  const label = spokenLabel(facts, today);
  if (day > today && !logged)
    return (
      <View accessible role="button" aria-disabled aria-label={label} style={styles.tile}>
        <DayNumber day={day} ink={`${colors.muted}73`} />
      </View>
    );

  const [felt, ofStools] = [isFelt(worst), view === 'stools'];
  const grade = worst?.strength ? gradeOf(worst.strength) : null;
  const scale = ofStools ? type && bristolColor(type) : felt && strengthColor(grade, scheme);
  const none = ofStools ? facts.none : worst && !felt;
  const ink = scale ? scale.text : logged || day === today ? colors.text : colors.muted;
  const ground = scale
    ? [styles.filled, { backgroundColor: scale.fill }]
    : none
      ? styles.none
      : logged
        ? styles.logged
        : styles.missed;

  return (
    <>
      <Tap label={label} hitSlop={TILE_GAP / 2} onPress={() => onOpen(day)} style={[styles.tile, ground]}>
        {day === today && <View style={styles.today} />}
        <DayNumber day={day} ink={ink} />
        <View style={[styles.marks, blood && styles.corner]}>
          {ofStools && grade !== null && grade > 1 && <SymptomMark grade={grade} />}
          {!ofStools && isPeriod && <PeriodMark />}
          {blood && <BloodDrop />}
        </View>
        {ofStools && gas && <GasDot ink={ink} style={styles.gas} />}
      </Tap>
      {/* Over the button and not in it: voice control knows a button by the words that it holds, here the date. */}
      <View aria-hidden style={styles.foot}>
        <View style={styles.picture}>
          {none && <View style={styles.dash} />}
          {ofStools && type && <BristolShape type={type} width="100%" height={24} />}
          {!ofStools && felt && <StrengthBars grade={grade} ink={ink} size={17} />}
        </View>
        {ofStools && stools > (type ? 1 : 0) && (
          <Text maxFontSizeMultiplier={1.1} style={[styles.count, { color: ink }]}>
            {`×${stools}`}
          </Text>
        )}
      </View>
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
  tile: { flex: 1, paddingTop: 4, paddingLeft: 6, borderRadius: radius.s + 2 },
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
  marks: { position: 'absolute', top: 3, right: 3, flexDirection: 'row' },
  // Leaves the date clear of two marks.
  corner: { top: -2, right: -3 },
  gas: { position: 'absolute', top: 23, right: 6 },
  foot: {
    pointerEvents: 'none',
    position: 'absolute',
    left: 3,
    right: 3,
    bottom: 3,
    flexDirection: 'row',
    alignItems: 'flex-end',
  },
  picture: { flex: 1, height: 24, alignItems: 'center', justifyContent: 'center' },
  dash: { width: 12, height: 2, borderRadius: 1, backgroundColor: colors.text },
  count: { fontSize: 11, lineHeight: 15, fontWeight: '600' },
}));
