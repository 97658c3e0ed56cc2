import type { Standing } from '@gut-diary/core/food/understood';
import { capitalised } from '@gut-diary/core/text/capitalised';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Tap } from '@/ui/Tap';
import { Text } from '@/ui/Text';
import { radius, space, themed, TOUCH } from '@/ui/theme';

interface Props {
  name: string;
  standing: Standing;
  isOwn: boolean;
  onPress: () => void;
}

/** Filled where it is sure, dashed where it is only usual, and struck out once it is removed. */
export function Ingredient({ name, standing, isOwn, onPress }: Props) {
  const styles = useStyles();
  const [food, isOut, isUsual] = [capitalised(name), standing === 'removed', standing === 'usual'];
  const style = [styles.tag, isOut ? styles.out : isUsual ? styles.usual : styles.stated];
  const words = (
    <Text variant="small" color={isOut ? 'muted' : 'text'} style={[styles.name, isOut && styles.struck]}>
      {isOwn ? t`${food} (your own)` : food}
    </Text>
  );
  if (standing === 'named') return <View style={style}>{words}</View>;
  return (
    <Tap
      role="checkbox"
      aria-checked={!isOut}
      label={isOwn ? t`${food} (your own)` : isUsual ? t`${food}, usually` : food}
      onPress={onPress}
      style={style}
    >
      {words}
      <Icon shape={isOut ? Plus : X} size={14} color="muted" />
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  tag: {
    minHeight: TOUCH,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius.s,
    borderWidth: 1,
  },
  stated: { borderColor: colors.accentWash, backgroundColor: colors.accentWash },
  usual: { borderColor: colors.outline, borderStyle: 'dashed' },
  out: { borderColor: colors.rule },
  name: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
