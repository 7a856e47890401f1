import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { MessageBanner } from '../../components/common/MessageBanner';
import { TonePill } from '../../components/common/TonePill';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';
import { isActiveFlag } from '../../domain/lifecycle';
import type { Flag } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { selectIsPermanentFlag } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';
import { formatCalendarDate } from '../../utils/format';
import { LifecycleStepper } from './LifecycleStepper';

export function FlagHeading({ flag }: { flag: Flag }): ReactNode {
  const isKeptOnPurpose = useRegister(
    (state) => isActiveFlag(flag) && selectIsPermanentFlag(state, flag),
  );
  return (
    <>
      <View>
        <AppText role="heading" variant="keyLarge" selectable>
          {flag.key}
        </AppText>
        {flag.name !== '' && <AppText color="textSecondary">{flag.name}</AppText>}
      </View>
      {(flag.isKillSwitch || isKeptOnPurpose) && (
        <View style={layoutStyles.wrappingRow}>
          {flag.isKillSwitch && (
            <TonePill tone="error" icon="power" label={COMMON_TEXT.killSwitch} />
          )}
          {isKeptOnPurpose && <TonePill icon="pin-outline" label={COMMON_TEXT.keptOnPurpose} />}
        </View>
      )}
      <LifecycleStepper lifecycle={flag.lifecycle} />
      {flag.cleanedUpAt && (
        <MessageBanner
          tone="neutral"
          icon="archive-check-outline"
          message={FLAG_DETAIL_TEXT.formatRemoved(formatCalendarDate(flag.cleanedUpAt))}
        />
      )}
    </>
  );
}
