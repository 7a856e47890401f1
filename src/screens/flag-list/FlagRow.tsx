import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { MeterBar } from '../../components/common/MeterBar';
import { SelectionMark } from '../../components/common/SelectionMark';
import { TouchTarget } from '../../components/common/TouchTarget';
import { LifecycleLabel } from '../../components/flags/LifecycleLabel';
import { ScoreBadge } from '../../components/flags/ScoreBadge';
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
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { formatCount } from '../../utils/format';
import { SwipeToDelete } from './SwipeToDelete';

/** The scored values are separate props, so that a save re-renders only the rows that it changes. */
interface FlagRowProps extends ScoredFlag {
  showsExpiry: boolean;
  isSelecting: boolean;
  onStartSelecting: (flagIds: string[]) => void;
  onRequestDelete: (flag: Flag) => void;
}

function describeRow(scoredFlag: ScoredFlag): string {
  const { flag, score } = scoredFlag;
  const parts = [
    flag.key,
    flag.isKillSwitch && COMMON_TEXT.killSwitch,
    flag.name,
    describeOwner(flag),
    describeScore(score),
    `${LIFECYCLE_LABELS[flag.lifecycle]}, ${flag.rolloutPercent}%`,
    describeScorePart('age', scoredFlag),
  ];
  return parts.filter(Boolean).join('. ');
}

export const FlagRow = memo(function FlagRow(props: FlagRowProps): ReactNode {
  const { flag, score, ageDays, isExpired, isSelecting } = props;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isSelected = useSelection(
    (state) => isSelecting && state.selectedFlagIds.includes(flag.id),
  );
  const toggleFlagId = useSelection((state) => state.toggleFlagId);
  const canDelete = isActiveFlag(flag) && !isSelecting;
  const requestDelete = (): void => props.onRequestDelete(flag);

  return (
    <SwipeToDelete isEnabled={canDelete} onDelete={requestDelete}>
      <TouchTarget
        label={describeRow(props)}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelecting ? isSelected : undefined}
        accessibilityActions={canDelete ? [{ name: 'delete', label: FLAG_LIST_TEXT.delete }] : []}
        onAccessibilityAction={requestDelete}
        onPress={() =>
          isSelecting
            ? toggleFlagId(flag.id)
            : navigation.navigate('FlagDetail', { flagId: flag.id })
        }
        onLongPress={isSelecting ? undefined : () => props.onStartSelecting([flag.id])}
        style={[styles.card, isSelected && styles.selectedCard]}
      >
        <View style={layoutStyles.row}>
          {isSelecting && <SelectionMark isSelected={isSelected} />}
          <View style={layoutStyles.fill}>
            <View style={styles.keyRow}>
              <AppText variant="key" style={layoutStyles.shrink}>
                {flag.key}
              </AppText>
              {flag.isKillSwitch && <AppIcon name="power" size={16} color="error" />}
            </View>
            <View style={styles.keyRow}>
              {flag.name !== '' && (
                <AppText
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={1}
                  style={layoutStyles.shrink}
                >
                  {flag.name}
                </AppText>
              )}
              <AppText
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={flag.name ? styles.owner : layoutStyles.shrink}
              >
                {flag.name ? `· ${describeOwner(flag)}` : describeOwner(flag)}
              </AppText>
            </View>
            {props.showsExpiry && isActiveFlag(flag) && (
              <AppText variant="captionStrong" color={isExpired ? 'error' : 'textSecondary'}>
                {describeExpiry(props)}
              </AppText>
            )}
          </View>
          <ScoreBadge score={score} />
        </View>
        <View style={layoutStyles.spacedRow}>
          <LifecycleLabel lifecycle={flag.lifecycle} />
          <View style={styles.keyRow}>
            <MeterBar fraction={flag.rolloutPercent / 100} width={44} />
            <AppText variant="captionStrong" style={styles.rollout}>
              {flag.rolloutPercent}%
            </AppText>
            <AppText variant="caption" color="textSecondary" style={styles.age}>
              {formatCount(ageDays, 'day')}
            </AppText>
          </View>
        </View>
      </TouchTarget>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  keyRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  owner: { maxWidth: '60%' },
  rollout: { minWidth: 36, marginLeft: SPACING.xs },
  age: { minWidth: 58, textAlign: 'right' },
}));
