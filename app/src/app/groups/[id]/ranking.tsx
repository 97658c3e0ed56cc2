import { GroupsPage } from '@/features/groups/GroupsPage';
import { Premium } from '@/features/premium/Premium';

export default function Route() {
  return (
    <Premium feature="groups">
      <GroupsPage name="ranking" />
    </Premium>
  );
}
