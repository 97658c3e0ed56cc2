import { GroupsPage } from '@/features/groups/GroupsPage';

export default function Route() {
  return <GroupsPage name="settings" />;
}
