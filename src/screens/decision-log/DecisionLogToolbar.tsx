import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { FlagPickerDialog } from '../../components/dialogs/FlagPickerDialog';
import { DECISION_LOG_TEXT } from '../../constants/decisionText';
import { FILTER_TEXT } from '../../constants/dialogText';
import { useRegister } from '../../hooks/useStores';
import { selectFlagsById, selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { shortenInMiddle } from '../../utils/format';

const MAX_CHIP_KEY_LENGTH = 28;

/** A `flagId` of `null` selects the decisions of deleted flags. */
export interface DecisionFilter {
  flagId: string | null;
}

function DecisionFilterDialog({
  onPick,
  onDismiss,
}: {
  onPick: (filter: DecisionFilter) => void;
  onDismiss: () => void;
}): ReactNode {
  const decisions = useRegister((state) => state.decisions);
  const scoredFlags = useRegister(selectScoredFlags);
  const loggedFlagIds = useMemo(() => new Set(decisions.map(({ flagId }) => flagId)), [decisions]);
  const candidates = useMemo(
    () => scoredFlags.filter(({ flag }) => loggedFlagIds.has(flag.id)),
    [scoredFlags, loggedFlagIds],
  );
  return (
    <FlagPickerDialog
      title={DECISION_LOG_TEXT.filterTitle}
      candidates={candidates}
      status={
        loggedFlagIds.has(null) && (
          <View style={layoutStyles.row}>
            <ChoiceChip
              icon="trash-can-outline"
              label={DECISION_LOG_TEXT.deletedFlags}
              onPress={() => onPick({ flagId: null })}
            />
          </View>
        )
      }
      onPick={({ id }) => onPick({ flagId: id })}
      onDismiss={onDismiss}
    />
  );
}

interface DecisionLogToolbarProps {
  filter: DecisionFilter | null;
  decisionCount: number;
  onChange: (filter: DecisionFilter | null) => void;
}

export function DecisionLogToolbar({
  filter,
  decisionCount,
  onChange,
}: DecisionLogToolbarProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const flagKey = useRegister((state) => selectFlagsById(state).get(filter?.flagId ?? '')?.key);
  const filterLabel = flagKey ?? DECISION_LOG_TEXT.deletedFlags;
  return (
    <View style={[layoutStyles.column, layoutStyles.spacedRow, styles.toolbar]}>
      {filter ? (
        <ChoiceChip
          isSelected
          label={shortenInMiddle(filterLabel, MAX_CHIP_KEY_LENGTH)}
          accessibleLabel={FILTER_TEXT.formatRemoveChip(filterLabel)}
          trailingIcon="close"
          onPress={() => onChange(null)}
        />
      ) : (
        <ChoiceChip
          icon="flag-outline"
          trailingIcon="chevron-down"
          label={DECISION_LOG_TEXT.allFlags}
          accessibleLabel={DECISION_LOG_TEXT.filterTitle}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <AppText variant="caption" color="textSecondary" isCompact>
        {DECISION_LOG_TEXT.formatCount(decisionCount)}
      </AppText>
      {isDialogOpen && (
        <DecisionFilterDialog
          onDismiss={() => setIsDialogOpen(false)}
          onPick={(pickedFilter) => {
            setIsDialogOpen(false);
            onChange(pickedFilter);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { paddingVertical: SPACING.md, rowGap: SPACING.xs } });
