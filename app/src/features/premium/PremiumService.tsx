import { useEffect } from 'react';
import { useOwnDiary } from '@/state/diary';
import { followEntitlement, useTrialClock } from '@/state/entitlement';

export function PremiumService() {
  const ownDiary = useOwnDiary();
  useEffect(() => followEntitlement(ownDiary), [ownDiary]);
  useTrialClock(ownDiary);
  return null;
}
