import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import type { ActionButtonProps } from '../../components/common/ActionButton';
import { ButtonRow } from '../../components/common/ButtonRow';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { isActiveFlag } from '../../domain/lifecycle';
import type { Flag } from '../../domain/records';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { DetailTab } from './detailTabs';

export function DetailActions({ flag, tab }: { flag: Flag; tab: DetailTab }): ReactNode {
  const navigation = useAppNavigation();
  const flagId = flag.id;

  if (!isActiveFlag(flag)) {
    const restoreFlag = (): void =>
      navigation.navigate('ChangeState', { flagId, target: 'cleanup_pending' });
    return (
      <ActionButton label={FLAG_DETAIL_TEXT.restore} icon="backup-restore" onPress={restoreFlag} />
    );
  }
  if (tab === 'dependencies') {
    const addLink = (): void => navigation.navigate('DependencyForm', { flagId });
    return <ActionButton label={FLAG_DETAIL_TEXT.addLink} icon="link-plus" onPress={addLink} />;
  }

  const addDecision: ActionButtonProps = {
    label: COMMON_TEXT.addDecision,
    onPress: () => navigation.navigate('DecisionForm', { flagId }),
  };
  if (tab === 'log') return <ActionButton {...addDecision} icon="gavel" />;
  return (
    <ButtonRow
      buttons={[
        { ...addDecision, variant: 'secondary' },
        {
          label: FLAG_DETAIL_TEXT.changeState,
          onPress: () => navigation.navigate('ChangeState', { flagId }),
        },
      ]}
    />
  );
}
