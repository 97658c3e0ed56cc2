import { CheckInSheet } from '@/features/checkIn/CheckInSheet';
import { FoodSheet } from '@/features/food/FoodSheet';
import { MealSheet } from '@/features/food/MealSheet';
import { GroupsService } from '@/features/groups/GroupsService';
import { EventSheet } from '@/features/log/EventSheet';
import { DueReminders } from '@/features/medicines/DueReminders';
import { MeasurementSheet } from '@/features/measurements/MeasurementSheet';
import { PremiumService } from '@/features/premium/PremiumService';
import { AppLock } from '@/features/privacy/AppLock';
import { PrivacyService } from '@/features/privacy/PrivacyService';
import { InLanguage } from '@/features/shell/InLanguage';
import { RootStack } from '@/features/shell/Navigation';
import { Shell } from '@/features/shell/Shell';
import { Stage } from '@/features/shell/Stage';
import { InboxService } from '@/features/shortcuts/InboxService';
import { SymptomSheet } from '@/features/symptom/SymptomSheet';
import { SyncService } from '@/features/sync/SyncService';
import { MealService } from '@/state/meals';
import { closeSheet, useOpenSheet } from '@/state/sheets';

export { Crashed as ErrorBoundary } from '@/features/shell/Problems';

export default function Root() {
  return (
    <Shell>
      <PremiumService />
      <InboxService />
      <MealService />
      <SyncService />
      <GroupsService />
      <InLanguage>
        <PrivacyService />
        <DueReminders />
      </InLanguage>
      <AppLock>
        <InLanguage>
          <Stage>
            <RootStack />
          </Stage>
          <OpenSheet />
        </InLanguage>
      </AppLock>
    </Shell>
  );
}

function OpenSheet() {
  const request = useOpenSheet(({ sheet }) => sheet);
  if (!request) return null;
  switch (request.name) {
    case 'event':
      return <EventSheet key={request.openedAt} request={request} onClose={closeSheet} />;
    case 'food':
      if (request.meal)
        return <MealSheet key={request.openedAt} request={request} meal={request.meal} onClose={closeSheet} />;
      return <FoodSheet key={request.openedAt} request={request} onClose={closeSheet} />;
    case 'symptom':
      return <SymptomSheet key={request.openedAt} request={request} onClose={closeSheet} />;
    case 'measurement':
      return <MeasurementSheet key={request.openedAt} request={request} onClose={closeSheet} />;
    case 'checkIn':
      return <CheckInSheet key={request.openedAt} request={request} onClose={closeSheet} />;
  }
}
