import type { ReactNode } from 'react';

import type { ActionButtonProps } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { NoFlagsState } from '../../components/flags/NoFlagsState';
import { COMPARE_TEXT } from '../../constants/compareText';
import { MAX_COMPARED_FLAGS, MIN_COMPARED_FLAGS } from '../../domain/comparisonLimits';
import { sortFlags } from '../../domain/flagSort';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useSelection } from '../../hooks/useStores';

const COMPARE_ICON = 'compare-horizontal';

interface SelectionGuidanceProps {
  allFlags: ScoredFlag[];
  selectedFlags: ScoredFlag[];
  onChoose: () => void;
}

/** Says why there is no table yet, and offers the shortest way to one. */
export function SelectionGuidance(props: SelectionGuidanceProps): ReactNode {
  const { allFlags, selectedFlags, onChoose } = props;
  const setSelectedFlagIds = useSelection((state) => state.setSelectedFlagIds);

  if (allFlags.length < MIN_COMPARED_FLAGS) {
    const isEmpty = allFlags.length === 0;
    return (
      <NoFlagsState
        icon={COMPARE_ICON}
        title={isEmpty ? COMPARE_TEXT.noFlagsTitle : COMPARE_TEXT.oneFlagTitle}
        message={isEmpty ? COMPARE_TEXT.noFlagsMessage : COMPARE_TEXT.oneFlagMessage}
      />
    );
  }

  function createMostStaleAction(label: string, candidates: ScoredFlag[]): ActionButtonProps {
    const selectMostStale = (): void => {
      const mostStaleFlags = sortFlags(candidates, 'score').slice(0, MAX_COMPARED_FLAGS);
      setSelectedFlagIds(mostStaleFlags.map(({ flag }) => flag.id));
    };
    return { label, onPress: selectMostStale };
  }

  const chooseAction = { label: COMPARE_TEXT.chooseFlags, onPress: onChoose };
  const [firstSelectedFlag] = selectedFlags;
  if (!firstSelectedFlag) {
    return (
      <EmptyState
        icon={COMPARE_ICON}
        title={COMPARE_TEXT.noSelectionTitle}
        message={COMPARE_TEXT.noSelectionMessage}
        actions={[chooseAction, createMostStaleAction(COMPARE_TEXT.compareMostStale, allFlags)]}
      />
    );
  }
  if (selectedFlags.length < MIN_COMPARED_FLAGS) {
    return (
      <EmptyState
        icon={COMPARE_ICON}
        title={COMPARE_TEXT.oneSelectedTitle}
        message={COMPARE_TEXT.formatOneSelected(firstSelectedFlag.flag.key)}
        actions={[chooseAction]}
      />
    );
  }
  const keepLabel = COMPARE_TEXT.formatKeepMostStale(MAX_COMPARED_FLAGS);
  return (
    <EmptyState
      icon={COMPARE_ICON}
      badgeIcon="minus"
      title={COMPARE_TEXT.tooManyTitle}
      message={COMPARE_TEXT.formatTooMany(selectedFlags.length)}
      actions={[chooseAction, createMostStaleAction(keepLabel, selectedFlags)]}
    />
  );
}
