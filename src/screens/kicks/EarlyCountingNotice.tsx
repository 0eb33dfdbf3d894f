import type { ReactNode } from 'react';

import { Notice } from 'src/components/ui/Notice';
import { EARLY_COUNTING_ADVICE } from 'src/content/kickAdvice';
import { isBeforeCountingAge } from 'src/domain/kickPattern';
import { useGestationalAgeDays } from 'src/hooks/usePregnancy';

export function EarlyCountingNotice(): ReactNode {
  const isEarly = isBeforeCountingAge(useGestationalAgeDays());
  return isEarly && <Notice tone="secondary" {...EARLY_COUNTING_ADVICE} />;
}
