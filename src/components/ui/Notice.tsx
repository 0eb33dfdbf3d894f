import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from 'src/theme/colors';
import { SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title: string;
  text: string;
  /** A screen reader announces an 'error' notice when it appears. */
  tone?: Tone;
  icon?: LucideIcon;
  /** Actions, below the text. */
  children?: ReactNode;
}

export function Notice({ title, text, tone = 'warning', icon, children }: NoticeProps): ReactNode {
  const { hasLargeText } = useScreenSize();
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? `${title}. ${text}` : null);
  return (
    <Card tone={tone}>
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.row}>
        {!hasLargeText && <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={tone} />}
        <View style={styles.texts}>
          <Text variant="rowStrong" color={tone}>
            {title}
          </Text>
          <Text variant="caption" color={tone}>
            {text}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
