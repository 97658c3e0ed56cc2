import { memo } from 'react';
import { CheckInSheet } from '@/features/checkIn/CheckInSheet';
import { FoodSheet } from '@/features/food/FoodSheet';
import { GroupsService } from '@/features/groups/GroupsService';
import { LogSheets } from '@/features/log/LogSheets';
import { PremiumService } from '@/features/premium/PremiumService';
import { AppLock } from '@/features/privacy/AppLock';
import { PrivacyService } from '@/features/privacy/PrivacyService';
import { RootStack } from '@/features/shell/Navigation';
import { Shell } from '@/features/shell/Shell';
import { Stage } from '@/features/shell/Stage';
import { InboxService } from '@/features/shortcuts/InboxService';
import { SyncService } from '@/features/sync/SyncService';
import { closeSheet, useOpenSheet } from '@/state/sheets';

export { Crashed as ErrorBoundary } from '@/features/shell/Problems';

// The router draws every mounted route again at each move.
export default memo(function Root() {
  return (
    <Shell>
      <PremiumService />
      <InboxService />
      <SyncService />
      <GroupsService />
      <PrivacyService />
      <AppLock>
        <Stage>
          <RootStack />
        </Stage>
        <LogSheets />
        <Sheets />
      </AppLock>
    </Shell>
  );
});

/** Apart from the root, so that opening a sheet draws nothing else again. */
function Sheets() {
  const sheet = useOpenSheet((state) => state.sheet);
  return (
    <>
      {sheet?.name === 'food' && <FoodSheet day={sheet.day} onClose={closeSheet} />}
      {sheet?.name === 'checkIn' && <CheckInSheet day={sheet.day} onClose={closeSheet} />}
    </>
  );
}
