import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { Columns } from 'src/components/ui/Columns';
import { Footnote } from 'src/components/ui/Footnote';
import { Notice } from 'src/components/ui/Notice';
import { PageIntro } from 'src/components/ui/PageIntro';
import { TextButton } from 'src/components/ui/TextButton';
import type { DatingMethod } from 'src/domain/dating';
import { useHasPregnancyEnded, useTrackedPregnancy } from 'src/hooks/usePregnancy';
import { CorruptRecordNotice } from 'src/screens/shared/CorruptRecordNotice';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { MethodCard } from './MethodCard';

const METHOD_ROWS: DatingMethod[][] = [
  ['lmp', 'dueDate'],
  ['ultrasound', 'conception'],
  ['ivf3', 'ivf5'],
];

export function DatingMethodScreen(): ReactNode {
  const navigation = useNavigation();
  const pregnancy = useTrackedPregnancy();
  const hasPregnancyEnded = useHasPregnancyEnded();
  return (
    <Screen header={<StackHeader title="Your dates" />}>
      <ScrollContent>
        <PageIntro title="What do you know so far?" text="Pick one. You can change it any time." />
        <CorruptRecordNotice name="pregnancy" />
        {hasPregnancyEnded && (
          <Notice
            tone="secondary"
            title="A new pregnancy"
            text="Saving replaces the dates of your earlier pregnancy. Your kick sessions are kept."
          />
        )}
        {METHOD_ROWS.map(methods => (
          <Columns key={methods.join()}>
            {methods.map(method => (
              <MethodCard
                key={method}
                method={method}
                isInUse={pregnancy?.method === method}
                onPress={() => navigation.navigate('DatingForm', { method })}
              />
            ))}
          </Columns>
        ))}
        <Footnote>If your midwife or doctor has given you a due date, use that one.</Footnote>
        {!pregnancy && !hasPregnancyEnded && (
          <TextButton
            label="Restore from a backup"
            icon={FolderOpen}
            onPress={() => navigation.navigate('Backup')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
