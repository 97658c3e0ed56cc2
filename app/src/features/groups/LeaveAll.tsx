import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { showErrorToast, showToast } from '@/platform/toast';
import { useOwnDiary } from '@/state/diary';
import { leaveAllGroups } from '@/state/groups/leaveAll';
import { groups } from '@/text/groups';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { List, Row } from '@/ui/List';

const text = groups.settings;

export function LeaveAll() {
  const own = useOwnDiary();
  const [isAsking, setAsking] = useState(false);
  const leaveAll = () =>
    leaveAllGroups(own).then(
      () => showToast(text.leftAll),
      () => showErrorToast(groups.failed),
    );
  return (
    <>
      <List>
        <Row danger icon={LogOut} title={text.leaveAll} detail={text.leaveAllDetail} onPress={() => setAsking(true)} />
      </List>
      {isAsking && (
        <ConfirmSheet
          title={text.leaveAll}
          text={text.leaveAllText}
          confirm={text.leaveAllConfirm}
          onConfirm={leaveAll}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
