import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { DecisionEntry } from '../../components/decisions/DecisionEntry';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import type { Decision } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectFlagsById } from '../../store/registerSelectors';
import { SPACING } from '../../theme/tokens';
import { formatDayAndMonth, formatMonthAndYear } from '../../utils/format';

function FlagLink({ flagId }: { flagId: string | null }): ReactNode {
  const navigation = useAppNavigation();
  const flag = useRegister((state) => (flagId ? selectFlagsById(state).get(flagId) : undefined));
  if (!flag) return <AppText color="textSecondary">{COMMON_TEXT.deletedFlag}</AppText>;
  return (
    <TouchTarget
      label={FLAG_DETAIL_TEXT.formatOpenFlag(flag.key)}
      onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
      hitSlop={14}
    >
      <AppText variant="key" color="primary">
        {flag.key}
      </AppText>
    </TouchTarget>
  );
}

interface DecisionLogRowProps {
  decision: Decision;
  isFirstInMonth: boolean;
  isLastInMonth: boolean;
}

export const DecisionLogRow = memo(function DecisionLogRow({
  decision,
  isFirstInMonth,
  isLastInMonth,
}: DecisionLogRowProps): ReactNode {
  return (
    <>
      {isFirstInMonth && (
        <AppText role="heading" variant="label" color="textSecondary" style={styles.month}>
          {formatMonthAndYear(decision.decidedAt)}
        </AppText>
      )}
      <DecisionEntry
        decision={decision}
        dateText={formatDayAndMonth(decision.decidedAt)}
        flagLabel={<FlagLink flagId={decision.flagId} />}
        isLastInGroup={isLastInMonth}
      />
    </>
  );
});

const styles = StyleSheet.create({ month: { marginBottom: SPACING.md } });
