import { useEffect } from 'react';
import { useOwnDiary } from '@/state/diary';
import { followEntitlement } from '@/state/entitlement';

export function PremiumService() {
  const ownDiary = useOwnDiary();
  useEffect(() => followEntitlement(ownDiary), [ownDiary]);
  return null;
}
