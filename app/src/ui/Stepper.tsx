import { t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from './Button';
import { Live } from './Live';
import { Inline } from './Stack';
import { Text } from './Text';
import { radius, useColors } from './theme';

interface Props {
  /** What is being changed, as it reads after "Increase". */
  label: string;
  value: number;
  min: number;
  max: number;
  format: (value: number) => string;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, value, min, max, format, onChange }: Props) {
  return (
    <Inline gap="none" spread style={{ borderRadius: radius.m, backgroundColor: useColors().sunken }}>
      <IconButton
        repeats
        label={t`Decrease ${label}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Live says={format(value)} style={{ minWidth: 56, flexShrink: 1 }}>
        <Text variant="strong" center>
          {format(value)}
        </Text>
      </Live>
      <IconButton
        repeats
        label={t`Increase ${label}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Inline>
  );
}
