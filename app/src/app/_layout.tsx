import { memo } from 'react';
import { CheckInSheet } from '@/features/checkIn/CheckInSheet';
import { FoodSheet } from '@/features/food/FoodSheet';
import { GroupsService } from '@/features/groups/GroupsService';
import { EventSheet } from '@/features/log/EventSheet';
import { PremiumService } from '@/features/premium/PremiumService';
import { AppLock } from '@/features/privacy/AppLock';
import { PrivacyService } from '@/features/privacy/PrivacyService';
import { RootStack } from '@/features/shell/Navigation';
import { Shell } from '@/features/shell/Shell';
import { Stage } from '@/features/shell/Stage';
import { WaitingSheet } from '@/features/shell/WaitingSheet';
import { InboxService } from '@/features/shortcuts/InboxService';
import { SyncService } from '@/features/sync/SyncService';
import { useWhenIdle } from '@/state/idle';
import { useOpenSheet } from '@/state/sheets';

export { Crashed as ErrorBoundary } from '@/features/shell/Problems';

const BOWEL = { name: 'event', kind: 'bowel' } as const;
const GAS = { name: 'event', kind: 'gas' } as const;
const FOOD = { name: 'food' } as const;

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
        <WaitingSheet usual={BOWEL} sheet={EventSheet} />
        <WaitingSheet usual={GAS} sheet={EventSheet} />
        <WaitingSheet usual={FOOD} sheet={FoodSheet} />
        <CheckIn />
      </AppLock>
    </Shell>
  );
});

/** It waits only while a day is on screen. */
function CheckIn() {
  const expected = useWhenIdle(useOpenSheet(({ expectedDay }) => expectedDay));
  const day = useOpenSheet(({ sheet }) => (sheet?.name === 'checkIn' ? sheet.day : expected));
  return day && <WaitingSheet key={day} usual={{ name: 'checkIn', day }} sheet={CheckInSheet} />;
}
