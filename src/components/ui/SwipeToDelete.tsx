import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyleHook } from 'src/theme/useTheme';

import { Icon } from './Icon';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

/** The row closes as soon as it has opened, so a recycled list cell is never left open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpen={handleOpen}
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
