import type { ReactNode } from 'react';

import { WEEKS } from 'src/content/weeks';
import { WeekRow } from 'src/screens/shared/WeekRow';

interface GuideLinkProps {
  week: number;
}

/** Renders nothing for a week outside the guide. */
export function GuideLink({ week }: GuideLinkProps): ReactNode {
  const content = WEEKS.find(candidate => candidate.week === week);
  return content && <WeekRow content={content} status="upcoming" />;
}
