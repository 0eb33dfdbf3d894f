import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BulletList } from 'src/components/ui/BulletList';
import { Card } from 'src/components/ui/Card';
import { Icon } from 'src/components/ui/Icon';
import type { IconTileProps } from 'src/components/ui/IconTile';
import { ListGroup } from 'src/components/ui/ListGroup';
import { SectionLabel } from 'src/components/ui/SectionLabel';
import { Text } from 'src/components/ui/Text';
import {
  EMERGENCY_SIGNS,
  EMERGENCY_SIGNS_AFTER_PREGNANCY,
  URGENT_SIGN_GROUPS,
  URGENT_SIGN_GROUPS_AFTER_PREGNANCY,
} from 'src/content/warningSigns';
import { useStoreState } from 'src/hooks/useAppStore';
import { useHasPregnancyEnded } from 'src/hooks/usePregnancy';
import { BottomBar } from 'src/screens/shared/BottomBar';
import { CallButton } from 'src/screens/shared/CallButton';
import { ContractionTimerRow } from 'src/screens/shared/ContractionTimerRow';
import { Screen } from 'src/screens/shared/Screen';
import { ScrollContent } from 'src/screens/shared/ScrollContent';
import { StackHeader } from 'src/screens/shared/StackHeader';
import { SPACING } from 'src/theme/metrics';
import { createStyleHook } from 'src/theme/useTheme';

interface InstructionProps extends IconTileProps {
  title: string;
  text: string;
  children: ReactNode;
}

function Instruction({ icon, tone, title, text, children }: InstructionProps): ReactNode {
  const styles = useStyles();
  return (
    <Card tone={tone} style={tone === 'error' && styles.emergency}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" color={tone} style={styles.fill}>
          {title}
        </Text>
        <Icon icon={icon} color={tone} size={26} />
      </View>
      <Text variant="captionMedium" color={tone}>
        {text}
      </Text>
      {children}
    </Card>
  );
}

export function WhenToCallScreen(): ReactNode {
  const styles = useStyles();
  const hasEnded = useHasPregnancyEnded();
  const hasContact = useStoreState(state => state.contact !== null);
  const callButton = <CallButton tone="warning" isProminent />;
  const emergencySigns = hasEnded ? EMERGENCY_SIGNS_AFTER_PREGNANCY : EMERGENCY_SIGNS;
  const groups = hasEnded ? URGENT_SIGN_GROUPS_AFTER_PREGNANCY : URGENT_SIGN_GROUPS;
  return (
    <Screen header={<StackHeader title="When to call" />}>
      <ScrollContent>
        <Instruction
          icon={Siren}
          tone="error"
          title="Call your local emergency number now"
          text="For any of these. It is 911 in the US, 999 in the UK.">
          <BulletList items={emergencySigns} tone="error" />
        </Instruction>
        <Instruction
          icon={Phone}
          tone="warning"
          title="Call your midwife or doctor now, day or night"
          text="Call for any sign below. This list is not complete, so call about anything else that worries you too.">
          {!hasContact && callButton}
          <Text variant="caption" color="warning">
            No answer, or no midwife or doctor yet? Go to an emergency room or call your emergency
            number. Say that you are or recently were pregnant.
          </Text>
        </Instruction>
        {groups.map(({ title, signs }) => (
          <Card key={title}>
            <SectionLabel label={title} />
            <BulletList items={signs} />
          </Card>
        ))}
        <ListGroup>
          <ContractionTimerRow />
        </ListGroup>
      </ScrollContent>
      {hasContact && (
        <BottomBar>
          <View style={styles.fill}>{callButton}</View>
        </BottomBar>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  emergency: { borderWidth: 1, borderColor: colors.error },
  titleRow: { flexDirection: 'row', gap: SPACING.md },
  fill: { flex: 1 },
}));
