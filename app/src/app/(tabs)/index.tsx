import { memo } from 'react';
import { EmptyDaysCard } from '@/features/checkIn/EmptyDaysCard';
import { DailyInsightCard } from '@/features/dailyInsight/DailyInsightCard';
import { FoodTestCard } from '@/features/foodTest/FoodTestCard';
import { HomeScreen } from '@/features/home/HomeScreen';
import { AssumedCard } from '@/features/shortcuts/AssumedCard';
import { BackupReminder } from '@/features/sync/BackupReminder';
import { WarningCards } from '@/features/warnings/WarningCards';

// The router draws every mounted route again at each move.
export default memo(function Home() {
  return (
    <HomeScreen urgent={<WarningCards />}>
      <FoodTestCard />
      <AssumedCard />
      <DailyInsightCard />
      <EmptyDaysCard />
      <BackupReminder />
    </HomeScreen>
  );
});
