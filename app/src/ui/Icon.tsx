import type { LucideIcon } from 'lucide-react-native';
import { useColors, type Colors } from './theme';

/** Import each from its own file, `lucide-react-native/icons/NAME`: the index would bring all of them. */
export type IconShape = LucideIcon;

export function Icon({
  shape: Shape,
  size = 20,
  color = 'text',
}: {
  shape: IconShape;
  size?: number;
  color?: keyof Colors;
}) {
  return <Shape aria-hidden size={size} strokeWidth={1.8} color={useColors()[color]} style={{ flexShrink: 0 }} />;
}
