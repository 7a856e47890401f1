import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreGauge } from '../../components/charts/ScoreGauge';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { describeRecommendedAction } from '../../constants/flagDescriptions';
import { FLAG_DETAIL_TEXT, NEXT_STEP_BUTTON_LABELS } from '../../constants/flagDetailText';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { useRegister } from '../../hooks/useStores';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectRecommendedAction } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';

export function NextStep({ scoredFlag }: { scoredFlag: ScoredFlag }): ReactNode {
  const navigation = useAppNavigation();
  const action = useRegister((state) => selectRecommendedAction(state, scoredFlag));
  const { title, reason } = describeRecommendedAction(action, scoredFlag);
  const flagId = scoredFlag.flag.id;

  function openForm(): void {
    if (action === 'name_owner')
      navigation.navigate('FlagEditor', { flagId, shouldFocusOwner: true });
    else if (action === 'test_on_path')
      navigation.navigate('BranchTestForm', { flagId, path: 'on' });
    else if (action === 'test_off_path')
      navigation.navigate('BranchTestForm', { flagId, path: 'off' });
    else navigation.navigate('DecisionForm', { flagId });
  }

  return (
    <>
      <View style={styles.summary}>
        <ScoreGauge score={scoredFlag.score} />
        <View style={layoutStyles.fill}>
          <AppText variant="caption" color="textSecondary">
            {FLAG_DETAIL_TEXT.nextStep}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {reason}
          </AppText>
        </View>
      </View>
      {action !== 'none' && (
        <ActionButton
          label={NEXT_STEP_BUTTON_LABELS[action]}
          variant="secondary"
          trailingIcon="arrow-right"
          onPress={openForm}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
