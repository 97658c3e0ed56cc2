import { t } from '@lingui/core/macro';
import Activity from 'lucide-react-native/icons/activity';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { gasName } from '@/text/entry';
import { Button } from './Button';
import { Icon, type IconShape } from './Icon';
import { Inline } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, themed } from './theme';

type NewEntry = { name: 'event'; kind: 'bowel' | 'gas' } | { name: 'food' } | { name: 'symptom' };

/** The four ways to add an entry, at the foot of Home and of a day. */
export function LogButtons({ onAdd }: { onAdd: (entry: NewEntry) => void }) {
  return (
    <Inline wrap style={{ gap: 6, alignItems: 'stretch' }}>
      <Tile icon={Utensils} label={t`Food`} onPress={() => onAdd({ name: 'food' })} />
      <Tile icon={Wind} label={gasName()} onPress={() => onAdd({ name: 'event', kind: 'gas' })} />
      <Tile icon={Activity} label={t`Symptom`} onPress={() => onAdd({ name: 'symptom' })} />
      <Button
        large
        icon={Plus}
        label={t({ message: 'Log', comment: 'A button: record a bowel movement' })}
        onPress={() => onAdd({ name: 'event', kind: 'bowel' })}
        style={useStyles().log}
      />
    </Inline>
  );
}

function Tile({ icon, label, onPress }: { icon: IconShape; label: string; onPress: () => void }) {
  return (
    <Tap label={label} onPress={onPress} style={useStyles().tile}>
      <Icon shape={icon} size={22} color="accent" />
      <Text variant="caption" color="accent" maxFontSizeMultiplier={1.2} style={{ fontWeight: '600' }}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: 60,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.m,
    backgroundColor: colors.accentWash,
  },
  log: { flexGrow: 3, gap: space.xs, paddingHorizontal: space.s },
}));
