import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import logoImage from 'assets/brand/logo.png';
import { BulletList } from 'src/components/ui/BulletList';
import { Button } from 'src/components/ui/Button';
import { Card } from 'src/components/ui/Card';
import { Illustration } from 'src/components/ui/Illustration';
import { ListRow } from 'src/components/ui/ListRow';
import { Notice } from 'src/components/ui/Notice';
import { Text } from 'src/components/ui/Text';
import { DISCLAIMER } from 'src/content/disclaimer';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

interface WelcomeScreenProps {
  onAccept: () => void;
}

const FEATURES = [
  {
    icon: CalendarHeart,
    tone: 'primary',
    title: 'Know how far along you are',
    subtitle: 'Six ways to work out your dates',
  },
  {
    icon: Sprout,
    tone: 'tertiary',
    title: 'Follow each week',
    subtitle: 'A short guide to all 40 of them',
  },
  {
    icon: LockKeyhole,
    tone: 'secondary',
    title: 'Yours alone, no account',
    subtitle: 'It all stays on this phone',
  },
] as const;

export function WelcomeScreen({ onAccept }: WelcomeScreenProps): ReactNode {
  const { isShort } = useScreenSize();
  // The disclaimer is pinned with its button, so it cannot be accepted unseen.
  const footer = (
    <>
      <Notice {...DISCLAIMER} />
      <Button label="I understand" onPress={onAccept} />
    </>
  );
  return (
    <Screen>
      <ScrollContent footer={footer}>
        <View style={styles.brand}>
          <Illustration source={logoImage} size={isShort ? 64 : 104} />
          <Text role="heading" variant={isShort ? 'title' : 'displaySmall'} style={styles.name}>
            Tenmoon
          </Text>
          <Text variant="body" color="secondaryText" align="center">
            Your pregnancy, week by week.
          </Text>
        </View>
        {isShort ? (
          <Card>
            <BulletList items={FEATURES.map(feature => feature.title)} />
          </Card>
        ) : (
          <Card style={styles.features}>
            {FEATURES.map(feature => (
              <ListRow key={feature.title} {...feature} />
            ))}
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  name: { marginTop: SPACING.md },
  features: { gap: 0, paddingVertical: SPACING.sm },
});
