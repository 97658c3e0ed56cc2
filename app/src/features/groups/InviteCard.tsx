import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { shareText } from '@/platform/shareText';
import { showToast } from '@/platform/toast';
import { useChange } from '@/state/groups/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { Notice } from '@/ui/Notice';
import { Inline, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const GROW = { flexGrow: 1 };

export function InviteCard({ group: { id, name, invite_code: code } }: { group: Group }) {
  const change = useChange();
  const [isAsking, setAsking] = useState(false);
  if (!code) return <Notice text={t`To invite someone, ask the owner for the code.`} />;

  const invitation = t`Join "${{ groupName: name }}" in Gut Diary. Open Groups, choose Join by code, and enter ${code}`;
  const share = async () => (await shareText(invitation)) === 'copied' && showToast(t`Invitation copied`);
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="label" color="muted" center>
          {t`Invite code`}
        </Text>
        <Text testID="invite-code" variant="figure" center selectable style={{ letterSpacing: 4 }}>
          {code}
        </Text>
        <Text variant="small" color="muted" center>
          {t`Anyone with this code can join and read the posts.`}
        </Text>
      </Stack>
      <Inline wrap>
        <Button kind="secondary" icon={RefreshCw} label={t`New code`} onPress={() => setAsking(true)} style={GROW} />
        <Button icon={Share} label={t`Share code`} onPress={share} style={GROW} />
      </Inline>
      {isAsking && (
        <ConfirmSheet
          title={t`New code`}
          text={t`The present code will stop working. Members stay in the group.`}
          confirm={t`Replace the code`}
          onConfirm={() => change((call) => call('replaceCode', { id }))}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
