import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DECIDER_ROLE_LABELS, DECISION_TYPE_LABELS } from '../../constants/labels';
import type { Decision } from '../../domain/records';
import { DECISION_TYPE_ICONS } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { CollapsibleText } from '../common/CollapsibleText';
import { TonePill } from '../common/TonePill';

interface DecisionEntryProps {
  decision: Decision;
  dateText: string;
  /** Names the decision's flag, in a log of several flags. */
  flagLabel?: ReactNode;
  /** Ends the line that joins the entries. */
  isLastInGroup: boolean;
}

export function DecisionEntry({
  decision,
  dateText,
  flagLabel,
  isLastInGroup,
}: DecisionEntryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View style={styles.timeline}>
        <View style={styles.marker}>
          <AppIcon name={DECISION_TYPE_ICONS[decision.type]} size={18} />
        </View>
        {!isLastInGroup && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <View>
          <View style={layoutStyles.spacedRow}>
            <AppText variant="heading" style={layoutStyles.shrink}>
              {DECISION_TYPE_LABELS[decision.type]}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {dateText}
            </AppText>
          </View>
          {flagLabel}
        </View>
        <CollapsibleText text={decision.rationale} />
        <View style={layoutStyles.row}>
          <TonePill label={DECIDER_ROLE_LABELS[decision.deciderRole]} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: SPACING.md },
  timeline: { alignItems: 'center' },
  marker: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.primaryContainer,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  body: { flex: 1, gap: 6, paddingBottom: 18 },
}));
