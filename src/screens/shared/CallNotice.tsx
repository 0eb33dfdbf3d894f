import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from 'src/components/ui/Notice';
import { TextButton } from 'src/components/ui/TextButton';
import { useStoreState } from 'src/hooks/useAppStore';
import { RADIUS, SPACING } from 'src/theme/metrics';
import { useScreenSize } from 'src/theme/useScreenSize';
import { createStyleHook } from 'src/theme/useTheme';

import { CallButton } from './CallButton';

interface CallNoticeProps {
  title: string;
  text: string;
  isUrgent?: boolean;
}

/** Advice to call, with the dialer and the list of warning signs one tap away. */
export const CallNotice = memo(function CallNotice({
  title,
  text,
  isUrgent = false,
}: CallNoticeProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasProminentButton = useStoreState(state => isUrgent && state.contact !== null);
  const { isNarrow, hasLargeText } = useScreenSize();
  const tone = isUrgent ? 'error' : 'warning';
  const callButton = <CallButton tone={tone} isProminent={hasProminentButton} />;
  return (
    <View style={isUrgent && styles.urgentBorder}>
      <Notice title={title} text={text} tone={tone} icon={Phone}>
        {hasProminentButton && callButton}
        <View
          style={[
            styles.links,
            hasProminentButton || isNarrow || hasLargeText ? styles.centered : styles.indented,
          ]}>
          {!hasProminentButton && callButton}
          <TextButton
            label="When to call"
            icon={Info}
            tone={tone}
            onPress={() => navigation.navigate('WhenToCall', undefined, { pop: true })}
          />
        </View>
      </Notice>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  urgentBorder: { borderWidth: 2, borderColor: colors.error, borderRadius: RADIUS.card + 2 },
  // The negative margins let the 44-point targets overlap the card's padding.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  centered: { justifyContent: 'center', marginHorizontal: -SPACING.sm },
  indented: { marginLeft: SPACING.xxl, marginRight: -SPACING.sm },
}));
