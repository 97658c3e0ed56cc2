import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import Wind from 'lucide-react-native/icons/wind';
import { gasName } from '@/text/entry';
import { Button } from './Button';
import { Inline } from './Stack';
import { space } from './theme';

/** The three ways to add an entry, at the foot of Home and of a day. */
export function LogButtons({ onEvent, onFood }: { onEvent: (kind: 'bowel' | 'gas') => void; onFood: () => void }) {
  const share = (flexGrow: number) => ({ flexGrow, paddingHorizontal: space.m });
  return (
    <Inline wrap>
      <Button large kind="secondary" icon={Utensils} label={t`Food`} onPress={onFood} style={share(0)} />
      <Button large kind="secondary" icon={Wind} label={gasName()} onPress={() => onEvent('gas')} style={share(1)} />
      <Button
        large
        icon={Plus}
        label={t({ message: 'Log', comment: 'A button: record a bowel movement' })}
        onPress={() => onEvent('bowel')}
        style={share(3)}
      />
    </Inline>
  );
}
