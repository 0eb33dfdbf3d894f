import type { ReactNode } from 'react';

import moonImage from 'assets/illustrations/moon.webp';
import sunriseImage from 'assets/illustrations/sunrise.webp';
import { EmptyState } from 'src/components/ui/EmptyState';
import { Footnote } from 'src/components/ui/Footnote';
import { BirthResult, type BirthResultProps } from 'src/screens/shared/BirthResult';
import { CallNotice } from 'src/screens/shared/CallNotice';

export function BirthHome({ pregnancy, birthDate }: BirthResultProps): ReactNode {
  return (
    <>
      <EmptyState
        image={sunriseImage}
        title="Your baby is here"
        text="Go gently, and take these days at your own pace.">
        <BirthResult pregnancy={pregnancy} birthDate={birthDate} />
      </EmptyState>
      <CallNotice
        title="Your health still matters"
        text="Warning signs can appear up to a year after a birth. Call your midwife or doctor if anything worries you."
      />
    </>
  );
}

export function StoppedHome(): ReactNode {
  return (
    <>
      <EmptyState
        image={moonImage}
        title="Tracking is off"
        text="The weeks are put away. What you saved stays on this phone for as long as you like."
      />
      <Footnote>
        If you feel unwell or anything worries you, call your midwife or doctor at any hour.
      </Footnote>
    </>
  );
}
