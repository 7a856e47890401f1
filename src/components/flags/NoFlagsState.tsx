import type { ReactNode } from 'react';

import { COMMON_TEXT } from '../../constants/commonText';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { IconName } from '../../theme/appearance';
import { EmptyState } from '../common/EmptyState';

interface NoFlagsStateProps {
  icon?: IconName;
  title?: string;
  message?: string;
}

/** The empty state of any screen when the register has no flags. */
export function NoFlagsState({
  icon = 'flag-outline',
  title = COMMON_TEXT.noFlagsTitle,
  message = COMMON_TEXT.noFlagsMessage,
}: NoFlagsStateProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      actions={[
        {
          label: COMMON_TEXT.addFlag,
          icon: 'plus',
          onPress: () => navigation.navigate('FlagEditor'),
        },
        {
          label: COMMON_TEXT.importCsv,
          icon: 'tray-arrow-down',
          onPress: () => navigation.navigate('Import'),
        },
      ]}
    />
  );
}
