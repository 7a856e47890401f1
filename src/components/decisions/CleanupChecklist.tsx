import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CLEANUP_CHECKLIST_TEXT } from '../../constants/decisionText';
import { describeDependents } from '../../constants/dialogText';
import { describeSurvivingPathMismatch } from '../../constants/flagDescriptions';
import { isServingDeletedPath } from '../../domain/cleanupState';
import { getActiveDependentKeys } from '../../domain/dependencyGraph';
import type { Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { selectDependencyGraph, selectIsPermanentFlag } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { PlateLink } from '../common/PlateLink';
import { SectionCard } from '../common/SectionCard';

function ChecklistItem({ text, isWarning }: { text: string; isWarning: boolean }): ReactNode {
  return (
    <View style={layoutStyles.row}>
      <AppIcon
        name={isWarning ? 'alert-outline' : 'check'}
        color={isWarning ? 'warning' : 'success'}
      />
      <AppText color={isWarning ? 'warning' : 'text'} style={layoutStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** What still stands before a flag is removed. It warns and never blocks. */
export function CleanupChecklist({ flag }: { flag: Flag }): ReactNode {
  const dependentKeys = getActiveDependentKeys(useRegister(selectDependencyGraph), flag.id);
  const isPermanent = useRegister((state) => selectIsPermanentFlag(state, flag));
  const hasDependents = dependentKeys.length > 0;
  return (
    <SectionCard title={CLEANUP_CHECKLIST_TEXT.title}>
      <ChecklistItem
        isWarning={hasDependents}
        text={
          hasDependents ? describeDependents(dependentKeys) : CLEANUP_CHECKLIST_TEXT.noDependents
        }
      />
      <ChecklistItem
        isWarning={flag.isKillSwitch}
        text={
          flag.isKillSwitch
            ? CLEANUP_CHECKLIST_TEXT.isKillSwitch
            : CLEANUP_CHECKLIST_TEXT.isNotKillSwitch
        }
      />
      {isPermanent && <ChecklistItem isWarning text={CLEANUP_CHECKLIST_TEXT.isKeptOnPurpose} />}
      {isServingDeletedPath(flag) && (
        <ChecklistItem isWarning text={describeSurvivingPathMismatch(flag)} />
      )}
      <PlateLink topic="cleanupOrder" />
    </SectionCard>
  );
}
