import type { ReactNode } from 'react';

import { CollapsibleText } from '../../components/common/CollapsibleText';
import { PlateLink } from '../../components/common/PlateLink';
import { SectionCard } from '../../components/common/SectionCard';
import { FLAG_FIELD_LABELS } from '../../constants/flagEditorText';
import { isActiveFlag } from '../../domain/lifecycle';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { DependencyWarnings } from './DependencyWarnings';
import { FlagFieldsCard } from './FlagFieldsCard';
import { NextStep } from './NextStep';
import { ScoreBreakdown } from './ScoreBreakdown';

export function OverviewTab({ scoredFlag }: { scoredFlag: ScoredFlag }): ReactNode {
  const { flag } = scoredFlag;
  return (
    <>
      <SectionCard>
        <NextStep scoredFlag={scoredFlag} />
        {isActiveFlag(flag) && <ScoreBreakdown scoredFlag={scoredFlag} />}
      </SectionCard>
      <DependencyWarnings flag={flag} />
      {flag.killSwitchNote !== null && (
        <SectionCard title={FLAG_FIELD_LABELS.killSwitchNote}>
          <CollapsibleText text={flag.killSwitchNote} />
          <PlateLink topic="killSwitchNote" />
        </SectionCard>
      )}
      <FlagFieldsCard scoredFlag={scoredFlag} />
      {flag.description !== '' && (
        <SectionCard title={FLAG_FIELD_LABELS.description}>
          <CollapsibleText text={flag.description} />
        </SectionCard>
      )}
    </>
  );
}
