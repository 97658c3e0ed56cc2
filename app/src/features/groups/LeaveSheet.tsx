import type { Group } from '@gut-diary/core/groups/responses';
import { t } from '@lingui/core/macro';
import { useChange } from '@/state/groups/queries';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

function effectOn({ member_count, role }: Group): string {
  if (member_count === 1)
    return t`Your posts and counts in this group will be erased. You are the only member, so the group will close.`;
  return role === 'owner'
    ? t`Your posts and counts in this group will be erased. The longest-standing member will become the owner.`
    : t`Your posts and counts in this group will be erased.`;
}

export function LeaveSheet({ group, onLeft, onClose }: { group: Group; onLeft?: () => void; onClose: () => void }) {
  const change = useChange();
  return (
    <ConfirmSheet
      title={t`Leave ${{ groupName: group.name }}`}
      text={effectOn(group)}
      confirm={t`Leave group`}
      onConfirm={() => change((call) => call('leaveGroup', { id: group.id }).then(onLeft), t`You left the group`)}
      onClose={onClose}
    />
  );
}
