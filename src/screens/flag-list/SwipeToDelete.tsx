import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

const DRAG_THRESHOLD = 10;

/** Wider than any screen, so that a rightward drag on a closed row stays iOS's back gesture. */
const UNREACHABLE_DRAG_THRESHOLD = 10_000;

interface SwipeToDeleteProps {
  isEnabled: boolean;
  onDelete: () => void;
  /** A tap on a revealed row closes it, and must do nothing else. */
  renderRow: (isRevealed: boolean) => ReactNode;
}

export function SwipeToDelete({ isEnabled, onDelete, renderRow }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Swipeable
      enabled={isEnabled}
      overshootRight={false}
      dragOffsetFromLeftEdge={isRevealed ? DRAG_THRESHOLD : UNREACHABLE_DRAG_THRESHOLD}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
      renderRightActions={(_progress, _translation, { close }) => (
        <View style={styles.actionArea}>
          {isRevealed && (
            <TouchTarget
              label={FLAG_LIST_TEXT.delete}
              style={styles.action}
              onPress={() => {
                close();
                onDelete();
              }}
            >
              <AppIcon name="trash-can-outline" size={22} color="onPrimary" />
              <AppText variant="label" color="onPrimary" isCompact>
                {FLAG_LIST_TEXT.delete}
              </AppText>
            </TouchTarget>
          )}
        </View>
      )}
    >
      {renderRow(isRevealed)}
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { marginBottom: 10, overflow: 'visible' },
  actionArea: { width: 88, paddingLeft: SPACING.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.error,
  },
}));
