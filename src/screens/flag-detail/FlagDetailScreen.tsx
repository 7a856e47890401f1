import { useState } from 'react';
import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { IconAction } from '../../components/common/IconAction';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { DeleteFlagDialog } from '../../components/dialogs/DeleteFlagDialog';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { isActiveFlag } from '../../domain/lifecycle';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useRegister } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectScoredFlag } from '../../store/registerSelectors';
import { DependenciesTab } from './DependenciesTab';
import { DetailActions } from './DetailActions';
import { DETAIL_TABS } from './detailTabs';
import type { DetailTab } from './detailTabs';
import { FlagHeading } from './FlagHeading';
import { LogTab } from './LogTab';
import { OverviewTab } from './OverviewTab';
import { TestsTab } from './TestsTab';

export function FlagDetailScreen({ navigation, route }: ScreenProps<'FlagDetail'>): ReactNode {
  const [tab, setTab] = useState<DetailTab>('overview');
  // Holds the flag from the confirmation until the screen has left, when the store no longer has it.
  const [flagToDelete, setFlagToDelete] = useState<ScoredFlag | null>(null);
  const [isDeleted, setIsDeleted] = useState(false);
  const scoredFlag =
    useRegister((state) => selectScoredFlag(state, route.params.flagId)) ?? flagToDelete;

  if (!scoredFlag) {
    return (
      <ScreenLayout title={FLAG_DETAIL_TEXT.title}>
        <ScrollColumn>
          <EmptyState
            icon="flag-outline"
            badgeIcon="trash-can-outline"
            title={FLAG_DETAIL_TEXT.missingTitle}
            message={FLAG_DETAIL_TEXT.missingMessage}
          />
        </ScrollColumn>
      </ScreenLayout>
    );
  }

  const { flag } = scoredFlag;
  return (
    <ScreenLayout
      title={FLAG_DETAIL_TEXT.title}
      headerIcons={
        isActiveFlag(flag) && (
          <>
            <IconAction
              icon="pencil-outline"
              label={FLAG_DETAIL_TEXT.edit}
              onPress={() => navigation.navigate('FlagEditor', { flagId: flag.id })}
            />
            <IconAction
              icon="trash-can-outline"
              label={FLAG_DETAIL_TEXT.delete}
              onPress={() => setFlagToDelete(scoredFlag)}
            />
          </>
        )
      }
      footer={<DetailActions flag={flag} tab={tab} />}
    >
      <ScrollColumn>
        <FlagHeading flag={flag} />
        <SegmentedControl
          label={FLAG_DETAIL_TEXT.tabs}
          options={DETAIL_TABS}
          optionLabels={FLAG_DETAIL_TEXT.tabLabels}
          value={tab}
          onChange={setTab}
        />
        {tab === 'overview' && <OverviewTab scoredFlag={scoredFlag} />}
        {tab === 'dependencies' && <DependenciesTab flag={flag} />}
        {tab === 'tests' && <TestsTab flag={flag} />}
        {tab === 'log' && <LogTab flag={flag} />}
      </ScrollColumn>
      {flagToDelete && !isDeleted && (
        <DeleteFlagDialog
          flag={flag}
          onCancel={() => setFlagToDelete(null)}
          onDeleted={() => {
            setIsDeleted(true);
            navigation.goBack();
          }}
        />
      )}
    </ScreenLayout>
  );
}
