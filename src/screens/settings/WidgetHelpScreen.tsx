import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { BulletList } from 'src/components/ui/BulletList';
import { Card } from 'src/components/ui/Card';
import { Footnote } from 'src/components/ui/Footnote';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { WidgetPreview } from './WidgetPreview';

const IOS_INSTRUCTIONS = [
  {
    title: 'On your Home Screen',
    steps: [
      'Touch and hold an empty spot until the apps jiggle.',
      'Tap Edit, then Add Widget. On older iPhones, tap +.',
      'Find Tenmoon, pick a size and add it.',
    ],
  },
  {
    title: 'On your Lock Screen',
    steps: [
      'Touch and hold the Lock Screen, then tap Customize.',
      'Tap the widget area and choose Tenmoon.',
    ],
  },
];

const ANDROID_INSTRUCTIONS = [
  {
    title: 'On your home screen',
    steps: [
      'Touch and hold an empty spot.',
      'Tap Widgets and find Tenmoon.',
      'Touch and hold the size you like, then drag it into place.',
    ],
  },
];

export function WidgetHelpScreen(): ReactNode {
  const instructions = Platform.OS === 'ios' ? IOS_INSTRUCTIONS : ANDROID_INSTRUCTIONS;
  return (
    <Screen header={<StackHeader title="Add the widget" />}>
      <ScrollContent>
        <WidgetPreview />
        {instructions.map(({ title, steps }) => (
          <Card key={title}>
            <SectionLabel label={title} />
            <BulletList items={steps} isNumbered />
          </Card>
        ))}
        <Footnote>Anyone who can see your screen can see the widget.</Footnote>
      </ScrollContent>
    </Screen>
  );
}
