import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { CollapsibleText } from '../../components/common/CollapsibleText';
import { PlateLink } from '../../components/common/PlateLink';
import { RowDivider } from '../../components/common/RowDivider';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import { TonePill } from '../../components/common/TonePill';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { BRANCH_PATH_LABELS, BRANCH_TEST_STATUS_LABELS } from '../../constants/labels';
import { isActiveFlag } from '../../domain/lifecycle';
import { BRANCH_PATHS } from '../../domain/records';
import type { BranchPath, Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectBranchTest } from '../../store/registerSelectors';
import { BRANCH_TEST_APPEARANCE } from '../../theme/appearance';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatTimestampDate } from '../../utils/format';

function BranchTestCard({ flag, path }: { flag: Flag; path: BranchPath }): ReactNode {
  const navigation = useAppNavigation();
  const branchTest = useRegister((state) => selectBranchTest(state, flag.id, path));
  const status = branchTest?.status ?? 'none';
  return (
    <SectionCard
      title={BRANCH_PATH_LABELS[path]}
      accessory={
        <TonePill label={BRANCH_TEST_STATUS_LABELS[status]} {...BRANCH_TEST_APPEARANCE[status]} />
      }
    >
      <CollapsibleText
        color={branchTest?.note ? 'text' : 'textSecondary'}
        text={branchTest?.note ?? FLAG_DETAIL_TEXT.noTestNote}
      />
      <RowDivider />
      <View style={layoutStyles.spacedRow}>
        <AppText variant="caption" color="textSecondary">
          {branchTest
            ? FLAG_DETAIL_TEXT.formatChanged(formatTimestampDate(branchTest.updatedAt))
            : FLAG_DETAIL_TEXT.neverChanged}
        </AppText>
        {isActiveFlag(flag) && (
          <TextAction
            icon="pencil-outline"
            label={FLAG_DETAIL_TEXT.update}
            accessibleLabel={FLAG_DETAIL_TEXT.formatUpdateTest(BRANCH_PATH_LABELS[path])}
            onPress={() => navigation.navigate('BranchTestForm', { flagId: flag.id, path })}
          />
        )}
      </View>
    </SectionCard>
  );
}

export function TestsTab({ flag }: { flag: Flag }): ReactNode {
  return (
    <>
      {BRANCH_PATHS.map((path) => (
        <BranchTestCard key={path} flag={flag} path={path} />
      ))}
      <PlateLink topic="branchTests" />
    </>
  );
}
