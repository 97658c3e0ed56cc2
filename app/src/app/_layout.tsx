import { CheckInSheet } from '@/features/checkIn/CheckInSheet';
import { FoodSheet } from '@/features/food/FoodSheet';
import { GroupsService } from '@/features/groups/GroupsService';
import { EventSheet } from '@/features/log/EventSheet';
import { PremiumService } from '@/features/premium/PremiumService';
import { AppLock } from '@/features/privacy/AppLock';
import { PrivacyService } from '@/features/privacy/PrivacyService';
import { RootStack } from '@/features/shell/Navigation';
import { Shell } from '@/features/shell/Shell';
import { InboxService } from '@/features/shortcuts/InboxService';
import { SyncService } from '@/features/sync/SyncService';
import { closeSheet, useOpenSheet } from '@/state/sheets';

export { Crashed as ErrorBoundary } from '@/features/shell/Problems';

export default function Root() {
  return (
    <Shell>
      <PremiumService />
      <InboxService />
      <SyncService />
      <GroupsService />
      <PrivacyService />
      <AppLock>
        <RootStack />
        <Sheets />
      </AppLock>
    </Shell>
  );
}

/** Apart from the root, so that opening a sheet draws nothing else again. */
function Sheets() {
  const sheet = useOpenSheet((state) => state.sheet);
  return (
    <>
      {sheet?.name === 'event' && <EventSheet request={sheet} onClose={closeSheet} />}
      {sheet?.name === 'food' && <FoodSheet day={sheet.day} onClose={closeSheet} />}
      {sheet?.name === 'checkIn' && <CheckInSheet day={sheet.day} onClose={closeSheet} />}
    </>
  );
}
