import { memo } from 'react';
import type { ReactNode } from 'react';

import { SelectionMark } from '../../components/common/SelectionMark';
import { TouchTarget } from '../../components/common/TouchTarget';
import { COMMON_TEXT } from '../../constants/commonText';
import {
  describeExpiry,
  describeOwner,
  describeScore,
  describeScorePart,
} from '../../constants/flagDescriptions';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { LIFECYCLE_LABELS } from '../../constants/labels';
import { isActiveFlag } from '../../domain/lifecycle';
import type { Flag } from '../../domain/records';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useSelection } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { FlagRowContent } from './FlagRowContent';
import { SwipeToDelete } from './SwipeToDelete';

/** The scored values are separate props, so that a save re-renders only the rows that it changes. */
interface FlagRowProps extends ScoredFlag {
  showsExpiry: boolean;
  isSelecting: boolean;
  onStartSelecting: (flagIds: string[]) => void;
  onRequestDelete: (flag: Flag) => void;
}

function describeRow(scoredFlag: ScoredFlag, showsExpiry: boolean): string {
  const { flag, score } = scoredFlag;
  const parts = [
    flag.key,
    flag.isKillSwitch && COMMON_TEXT.killSwitch,
    flag.name,
    describeOwner(flag),
    describeScore(score),
    `${LIFECYCLE_LABELS[flag.lifecycle]}, ${flag.rolloutPercent}%`,
    describeScorePart('age', scoredFlag),
    showsExpiry && describeExpiry(scoredFlag),
  ];
  return parts.filter(Boolean).join('. ');
}

export const FlagRow = memo(function FlagRow(props: FlagRowProps): ReactNode {
  const { showsExpiry, isSelecting, onStartSelecting, onRequestDelete, ...scoredFlag } = props;
  const { flag } = scoredFlag;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isSelected = useSelection(
    (state) => isSelecting && state.selectedFlagIds.includes(flag.id),
  );
  const toggleFlagId = useSelection((state) => state.toggleFlagId);
  const canDelete = isActiveFlag(flag) && !isSelecting;

  function activateRow(): void {
    if (isSelecting) toggleFlagId(flag.id);
    else navigation.navigate('FlagDetail', { flagId: flag.id });
  }

  return (
    <SwipeToDelete
      isEnabled={canDelete}
      onDelete={() => onRequestDelete(flag)}
      renderRow={(isRevealed) => (
        <TouchTarget
          label={describeRow(scoredFlag, showsExpiry)}
          role={isSelecting ? 'checkbox' : 'button'}
          aria-checked={isSelecting ? isSelected : undefined}
          accessibilityActions={canDelete ? [{ name: 'delete', label: FLAG_LIST_TEXT.delete }] : []}
          onAccessibilityAction={() => onRequestDelete(flag)}
          onPress={isRevealed ? undefined : activateRow}
          onLongPress={isSelecting || isRevealed ? undefined : () => onStartSelecting([flag.id])}
          style={[styles.card, isSelected && styles.selectedCard]}
        >
          {isSelecting && <SelectionMark isSelected={isSelected} />}
          <FlagRowContent {...scoredFlag} showsExpiry={showsExpiry} />
        </TouchTarget>
      )}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
