import { t } from '@lingui/core/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { showErrorToast, showToast } from '@/platform/toast';
import { useOwnDiary } from '@/state/diary';
import { leaveAllGroups } from '@/state/groups/leaveAll';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';

export function LeaveAll() {
  const own = useOwnDiary();
  const [isAsking, setAsking] = useState(false);
  const leaveAll = () =>
    leaveAllGroups(own).then(
      () => showToast(t`You left all groups`),
      () => showErrorToast(t`That did not work. Try again.`),
    );
  return (
    <>
      <List>
        <Row
          danger
          icon={LogOut}
          title={t`Leave all groups`}
          detail={t`Erases your nickname, posts and counts from the server`}
          onPress={() => setAsking(true)}
        />
      </List>
      {isAsking && (
        <ConfirmSheet
          title={t`Leave all groups`}
          text={t`Your membership, posts and counts will be erased from the server. If you are offline, that happens when you are next connected. Your diary stays, and a subscription is not cancelled.`}
          confirm={t`Leave and erase`}
          onConfirm={leaveAll}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
