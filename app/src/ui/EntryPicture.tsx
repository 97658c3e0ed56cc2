import { isBuiltIn, type BuiltInChipId } from '@gut-diary/core/diary/records/chip';
import { isBuiltInMeasure, type BuiltInMeasure } from '@gut-diary/core/diary/records/measurement';
import type { TimedRecord } from '@gut-diary/core/diary/records/types';
import { gradeOf } from '@gut-diary/core/diary/strength';
import { strengthColor } from '@gut-diary/core/diary/strengthColors';
import Bean from 'lucide-react-native/icons/bean';
import Candy from 'lucide-react-native/icons/candy';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Flame from 'lucide-react-native/icons/flame';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import Ruler from 'lucide-react-native/icons/ruler';
import TestTube from 'lucide-react-native/icons/test-tube';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';
import Wheat from 'lucide-react-native/icons/wheat';
import Wind from 'lucide-react-native/icons/wind';
import Wine from 'lucide-react-native/icons/wine';
import { BristolPicture } from './BristolPicture';
import { Disc, Emblem } from './Emblem';
import type { IconShape } from './Icon';
import { StrengthBars } from './StrengthBars';
import { useScheme } from './theme';

const FOODS: Record<BuiltInChipId, IconShape> = {
  gluten: Wheat,
  lactose: Milk,
  fodmaps: Bean,
  alcohol: Wine,
  coffee: Coffee,
  spicy: Flame,
  fried: Drumstick,
  sugar: Candy,
};

export const foodIcon = (chipId: string | null): IconShape => (chipId && isBuiltIn(chipId) ? FOODS[chipId] : Utensils);

const MEASURES: Record<BuiltInMeasure, IconShape> = {
  weight: Weight,
  temperature: Thermometer,
  calprotectin: TestTube,
  crp: TestTube,
};

export const measureIcon = (name: string): IconShape => (isBuiltInMeasure(name) ? MEASURES[name] : Ruler);

/** An entry at a glance. It is decoration: the caller says the same in words. */
export function EntryPicture({ record, size }: { record: TimedRecord; size: number }) {
  const scheme = useScheme();
  switch (record.type) {
    case 'event':
      if (record.bristol) return <BristolPicture type={record.bristol} size={size} />;
      if (record.kind === 'blood') return <Emblem shape={Droplet} size={size} ink="danger" fill="dangerWash" />;
      return <Emblem shape={record.kind === 'gas' ? Wind : CircleDashed} size={size} ink="accent" fill="accentWash" />;
    case 'symptom': {
      const grade = record.severity === null ? null : gradeOf(record.severity);
      const { fill, text } = strengthColor(grade, scheme);
      return (
        <Disc size={size} fill={fill}>
          <StrengthBars grade={grade} ink={text} size={size * 0.44} />
        </Disc>
      );
    }
    case 'consumption':
      return <Emblem shape={foodIcon(record.chipId)} size={size} ink="text" />;
    case 'meal':
      return <Emblem shape={Utensils} size={size} ink="text" />;
    case 'dose':
      return <Emblem shape={Pill} size={size} />;
    case 'measurement':
      return <Emblem shape={measureIcon(record.name)} size={size} />;
  }
}
