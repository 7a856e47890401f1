import type { ReactNode } from 'react';

import { MessageBanner } from '../../components/common/MessageBanner';
import { describeDependencyWarning } from '../../constants/flagDescriptions';
import type { Flag } from '../../domain/records';
import { useDeferredRegister } from '../../hooks/useStores';
import { selectFlagWarnings } from '../../store/registerSelectors';
import { IncrementalList } from './IncrementalList';

export function DependencyWarnings({ flag }: { flag: Flag }): ReactNode {
  const warnings = selectFlagWarnings(useDeferredRegister(), flag.id);
  return (
    <IncrementalList
      items={warnings}
      pageSize={5}
      renderItem={(warning, index) => (
        <MessageBanner
          key={index}
          tone="warning"
          message={describeDependencyWarning(warning)}
          flagKeys={[warning.otherFlag, warning.viaFlag].flatMap((other) => other?.key ?? [])}
        />
      )}
    />
  );
}
