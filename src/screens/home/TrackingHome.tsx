import type { ReactNode } from 'react';

import { FadeUp } from 'src/components/ui/FadeUp';
import type { Pregnancy } from 'src/domain/pregnancy';
import type { PregnancyProgress } from 'src/domain/progress';

import { DateNotices } from './DateNotices';
import { HomeTiles } from './HomeTiles';
import { ProgressHero } from './ProgressHero';
import { SizeCard } from './SizeCard';
import { WeeklyNote } from './WeeklyNote';

interface TrackingHomeProps {
  pregnancy: Pregnancy;
  progress: PregnancyProgress;
}

export function TrackingHome({ pregnancy, progress }: TrackingHomeProps): ReactNode {
  const { age, guideWeek, gestationalAgeDays } = progress;
  return (
    <>
      <FadeUp>
        <ProgressHero progress={progress} />
        <DateNotices gestationalAgeDays={gestationalAgeDays} method={pregnancy.method} />
      </FadeUp>
      <FadeUp delayMs={80}>
        {guideWeek !== null && (
          <SizeCard week={guideWeek} isCurrentWeek={guideWeek === age?.weeks} />
        )}
        <HomeTiles pregnancy={pregnancy} progress={progress} />
        {age && gestationalAgeDays >= 0 && <WeeklyNote age={age} />}
      </FadeUp>
    </>
  );
}
