import type { ReactNode } from 'react';

import { Notice } from 'src/components/ui/Notice';
import { PageIntro } from 'src/components/ui/PageIntro';
import { TextCard } from 'src/components/ui/TextCard';
import { GUIDE_SOURCES } from 'src/content/sources';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

export function AboutGuideScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="About this guide" />}>
      <ScrollContent>
        <PageIntro
          title="Where it comes from"
          text="The guide describes a pregnancy with one baby and no complications. Sizes are averages, never a measurement of your baby."
        />
        <Notice
          title="No clinician has reviewed this guide"
          text="It was written by an AI model from the sources below, as general education. Your midwife’s or doctor’s advice always comes first."
        />
        {GUIDE_SOURCES.map(({ topic, description }) => (
          <TextCard key={topic} title={topic} text={description} />
        ))}
        <TextCard
          title="Type and icons"
          text="Inter and Playfair Display are used under the SIL Open Font License 1.1. Icons are from Lucide, under the ISC License."
        />
      </ScrollContent>
    </Screen>
  );
}
