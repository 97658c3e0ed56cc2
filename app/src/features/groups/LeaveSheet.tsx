import type { Group } from '@gut-diary/core/groups/responses';
import { useChange } from '@/state/groups/queries';
import { groups } from '@/text/groups';
import { ConfirmSheet } from '@/ui/ConfirmSheet';

const text = groups.about;

export function LeaveSheet({ group, onLeft, onClose }: { group: Group; onLeft?: () => void; onClose: () => void }) {
  const change = useChange();
  const succession = group.member_count === 1 ? text.closes : group.role === 'owner' ? text.handOver : '';
  return (
    <ConfirmSheet
      title={text.leaveNamed(group.name)}
      text={`${text.leaveText} ${succession}`.trim()}
      confirm={text.leave}
      onConfirm={() => change((call) => call('leaveGroup', { id: group.id }).then(onLeft), text.left)}
      onClose={onClose}
    />
  );
}
