import type { Group } from '@gut-diary/core/groups/responses';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { shareText } from '@/platform/shareText';
import { showToast } from '@/platform/toast';
import { useChange } from '@/state/groups/queries';
import { groups } from '@/text/groups';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const text = groups.invite;
const GROW = { flexGrow: 1 };

export function InviteCard({ group: { id, name, invite_code: code } }: { group: Group }) {
  const change = useChange();
  const [isAsking, setAsking] = useState(false);
  if (!code) return <Notice text={text.askOwner} />;

  const share = async () => (await shareText(text.message(name, code))) === 'copied' && showToast(text.copied);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color="muted" center>
          {text.title}
        </Text>
        <Text testID="invite-code" variant="figure" center selectable style={{ letterSpacing: 4 }}>
          {code}
        </Text>
        <Text variant="small" color="muted" center>
          {text.note}
        </Text>
      </Stack>
      <Inline wrap>
        <Button kind="secondary" icon={RefreshCw} label={text.replace} onPress={() => setAsking(true)} style={GROW} />
        <Button icon={Share} label={text.share} onPress={share} style={GROW} />
      </Inline>
      {isAsking && (
        <ConfirmSheet
          title={text.replace}
          text={text.replaceText}
          confirm={text.replaceConfirm}
          onConfirm={() => change((call) => call('replaceCode', { id }))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
