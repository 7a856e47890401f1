import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { DecisionEntry } from '../../components/decisions/DecisionEntry';
import { DECISION_LOG_TEXT } from '../../constants/decisionText';
import { sortDecisionsNewestFirst } from '../../domain/decisionLog';
import type { Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { selectFlagDecisions } from '../../store/registerSelectors';
import { formatCalendarDate } from '../../utils/format';
import { IncrementalList } from './IncrementalList';

export function LogTab({ flag }: { flag: Flag }): ReactNode {
  const decisions = sortDecisionsNewestFirst(
    useRegister((state) => selectFlagDecisions(state, flag.id)),
  );
  if (decisions.length === 0) {
    return (
      <EmptyState
        icon="gavel"
        title={DECISION_LOG_TEXT.emptyTitle}
        message={DECISION_LOG_TEXT.emptyMessage}
      />
    );
  }
  return (
    <View>
      <IncrementalList
        items={decisions}
        pageSize={20}
        renderItem={(decision, index) => (
          <DecisionEntry
            key={decision.id}
            decision={decision}
            dateText={formatCalendarDate(decision.decidedAt)}
            isLastInGroup={index === decisions.length - 1}
          />
        )}
      />
    </View>
  );
}
