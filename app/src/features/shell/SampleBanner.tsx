import { leaveSample, useIsSample } from '@/state/diary';
import { withdrawUndo } from '@/state/save';
import { shell } from '@/text/shell';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { space, useColors } from '@/ui/theme';

export function SampleBanner() {
  const colors = useColors();
  if (!useIsSample()) return null;
  const leave = () => {
    withdrawUndo();
    return leaveSample();
  };
  return (
    <Inline role="banner" style={{ paddingLeft: space.l, paddingRight: space.s, backgroundColor: colors.cautionWash }}>
      <Text variant="small" style={{ flex: 1 }}>
        {shell.sample.banner}
      </Text>
      <Button kind="quiet" label={shell.sample.leave} onPress={leave} />
    </Inline>
  );
}
