import { useEffect } from 'react';

import { useToday } from '../../../shared/hooks/useToday';
import { grantDailyHints } from '../stores/walletStore';

/** Grants each day's free hints: at launch, on foreground, and at midnight with the app open. */
export function useDailyHintGrant() {
  const today = useToday();

  useEffect(() => {
    grantDailyHints(today);
  }, [today]);
}
