import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { ADD_BUTTON_CLEARANCE, RoundAddButton } from '../../components/common/RoundAddButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { VIRTUAL_LIST_PROPS } from '../../components/common/virtualListProps';
import { FlagPickerDialog } from '../../components/dialogs/FlagPickerDialog';
import { NoFlagsState } from '../../components/flags/NoFlagsState';
import { COMMON_TEXT } from '../../constants/commonText';
import { DECISION_LOG_TEXT } from '../../constants/decisionText';
import { sortDecisionsNewestFirst } from '../../domain/decisionLog';
import { isActiveFlag } from '../../domain/lifecycle';
import type { Decision } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectFlagsById, selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { DecisionLogRow } from './DecisionLogRow';
import { DecisionLogToolbar } from './DecisionLogToolbar';
import type { DecisionFilter } from './DecisionLogToolbar';

function isSameMonth(decision: Decision, other: Decision | undefined): boolean {
  return decision.decidedAt.slice(0, 7) === other?.decidedAt.slice(0, 7);
}

export function DecisionLogScreen({ navigation }: ScreenProps<'DecisionLog'>): ReactNode {
  const allDecisions = useRegister((state) => state.decisions);
  const scoredFlags = useRegister(selectScoredFlags);
  const flagsById = useRegister(selectFlagsById);
  const activeFlags = useMemo(
    () => scoredFlags.filter(({ flag }) => isActiveFlag(flag)),
    [scoredFlags],
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The filtered flag can be deleted from its detail screen, which lifts the filter.
  const [chosenFilter, setFilter] = useState<DecisionFilter | null>(null);
  const filteredFlag = chosenFilter?.flagId ? flagsById.get(chosenFilter.flagId) : undefined;
  const filter = filteredFlag || chosenFilter?.flagId === null ? chosenFilter : null;
  const decisions = useMemo(
    () =>
      sortDecisionsNewestFirst(
        filter ? allDecisions.filter(({ flagId }) => flagId === filter.flagId) : allDecisions,
      ),
    [allDecisions, filter],
  );

  function openDecisionForm(flagId: string): void {
    setIsPickerOpen(false);
    navigation.navigate('DecisionForm', { flagId });
  }

  function addDecision(): void {
    if (filteredFlag && isActiveFlag(filteredFlag)) openDecisionForm(filteredFlag.id);
    else setIsPickerOpen(true);
  }

  return (
    <ScreenLayout title={DECISION_LOG_TEXT.title}>
      {allDecisions.length === 0 ? (
        <ScrollColumn>
          {activeFlags.length === 0 ? (
            <NoFlagsState
              icon="gavel"
              title={DECISION_LOG_TEXT.emptyTitle}
              message={DECISION_LOG_TEXT.noFlagsMessage}
            />
          ) : (
            <EmptyState
              icon="gavel"
              title={DECISION_LOG_TEXT.emptyTitle}
              message={DECISION_LOG_TEXT.emptyMessage}
              actions={[{ label: COMMON_TEXT.addDecision, icon: 'plus', onPress: addDecision }]}
            />
          )}
        </ScrollColumn>
      ) : (
        <>
          <DecisionLogToolbar
            filter={filter}
            decisionCount={decisions.length}
            onChange={setFilter}
          />
          <FlatList
            {...VIRTUAL_LIST_PROPS}
            key={String(filter?.flagId)}
            data={decisions}
            keyExtractor={({ id }) => id}
            contentContainerStyle={[layoutStyles.column, styles.content]}
            renderItem={({ item, index }) => (
              <DecisionLogRow
                decision={item}
                isFirstInMonth={!isSameMonth(item, decisions[index - 1])}
                isLastInMonth={!isSameMonth(item, decisions[index + 1])}
              />
            )}
          />
          {activeFlags.length > 0 && (
            <RoundAddButton label={COMMON_TEXT.addDecision} onPress={addDecision} />
          )}
        </>
      )}
      {isPickerOpen && (
        <FlagPickerDialog
          title={DECISION_LOG_TEXT.pickFlagTitle}
          candidates={activeFlags}
          sortOrder="score"
          onPick={({ id }) => openDecisionForm(id)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: ADD_BUTTON_CLEARANCE } });
