import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { Footnote } from 'src/components/ui/Footnote';
import { ListGroup } from 'src/components/ui/ListGroup';
import { ListRow } from 'src/components/ui/ListRow';
import { Notice } from 'src/components/ui/Notice';
import { DISCLAIMER } from 'src/content/disclaimer';
import { useServices } from 'src/hooks/useAppStore';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';

import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { PregnancySettings } from './PregnancySettings';
import { TrackingSettings } from './TrackingSettings';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScrollContent>
        <PregnancySettings />
        <DisplaySettings />
        <TrackingSettings />
        <DataSettings />
        <ListGroup label="About">
          <ListRow
            icon={BookOpen}
            tone="secondary"
            title="About this guide"
            subtitle="Its sources and its limits"
            onPress={() => navigation.navigate('AboutGuide')}
          />
        </ListGroup>
        <Notice {...DISCLAIMER} />
        <Footnote>{`Tenmoon ${appVersion}`}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
