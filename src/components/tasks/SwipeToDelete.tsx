import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { defineStyles, radii, spacing, useStyles } from '../../styles/theme';
import { playHaptic } from '../../utils/haptics';
import { Icon } from '../common';

const DELETE_DISTANCE = 110;
// A swipe to the right is left to the system's back gesture.
const DISABLED_SWIPE_OFFSET = 10_000;
const FAST_SPRING = { mass: 1, stiffness: 900, damping: 60 };

interface SwipeToDeleteProps {
  /** The list recycles rows, so the swipe is reset whenever this changes. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles(createStyles);
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function deleteItem(): void {
    onDelete();
    swipeableRef.current?.reset();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromLeftEdge={DISABLED_SWIPE_OFFSET}
      animationOptions={FAST_SPRING}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => playHaptic('impact')}
      onSwipeableOpen={deleteItem}
      renderRightActions={() => (
        <View style={styles.action}>
          <Icon name="trash-can-outline" color="onError" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    margin: 1,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.error,
  },
}));
