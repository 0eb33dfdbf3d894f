import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from 'src/theme/useTheme';

import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** Asks for confirmation and resolves when the user has answered. */
  onDelete: () => Promise<unknown>;
  children: ReactNode;
}

/** The row closes whatever the answer, so a recycled list cell is never left open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function handleOpen(): Promise<void> {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={handleOpen}
      childrenContainerStyle={styles.content}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon icon={Trash} color="onError" />
        </View>
      )}>
      {children}
    </Swipeable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  action: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.error,
  },
}));
