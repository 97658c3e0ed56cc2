import { FirstRunCard } from '@/features/aboutMe/FirstRunCard';
import { EmptyDaysCard } from '@/features/checkIn/EmptyDaysCard';
import { DailyInsightCard } from '@/features/dailyInsight/DailyInsightCard';
import { FoodTestCard } from '@/features/foodTest/FoodTestCard';
import { ProgrammeCard } from '@/features/foodTest/programme/ProgrammeCard';
import { HomeScreen } from '@/features/home/HomeScreen';
import { DueToday } from '@/features/medicines/DueOnDay';
import { ReviewCard } from '@/features/review/ReviewCard';
import { AssumedCard } from '@/features/shortcuts/AssumedCard';
import { BackupReminder } from '@/features/sync/BackupReminder';
import { WarningCards } from '@/features/warnings/WarningCards';

export default function Home() {
  return (
    <HomeScreen
      urgent={<WarningCards />}
      after={
        <>
          <DailyInsightCard />
          <BackupReminder />
        </>
      }
    >
      <FirstRunCard />
      <FoodTestCard />
      <ProgrammeCard />
      <DueToday />
      <AssumedCard />
      <EmptyDaysCard />
      <ReviewCard />
    </HomeScreen>
  );
}
