import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { BrandScreen } from '../../components/common/BrandScreen';
import { LimitationNotice } from '../../components/common/LimitationNotice';
import { SectionCard } from '../../components/common/SectionCard';
import { NOTICE_TEXT } from '../../constants/noticeText';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { acknowledgeNotice } from '../../services/settingsService';
import { layoutStyles } from '../../theme/layoutStyles';

export function NoticeScreen(): ReactNode {
  const context = useServiceContext();
  const acknowledgement = useRetryableAction(() => acknowledgeNotice(context));
  return (
    <BrandScreen
      headerContent={
        <AppText variant="headline" color="onHeader" isCompact>
          {NOTICE_TEXT.tagline}
        </AppText>
      }
      footer={
        <ActionButton
          label={NOTICE_TEXT.acknowledge}
          onPress={acknowledgement.run}
          isPending={acknowledgement.isPending}
        />
      }
    >
      <AppText role="heading" variant="title">
        {NOTICE_TEXT.title}
      </AppText>
      <LimitationNotice />
      <SectionCard style={styles.offlineCard}>
        <AppIcon name="cellphone-lock" size={26} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{NOTICE_TEXT.offlineTitle}</AppText>
          <AppText variant="caption" color="textSecondary">
            {NOTICE_TEXT.offlineMessage}
          </AppText>
        </View>
      </SectionCard>
    </BrandScreen>
  );
}

const styles = StyleSheet.create({ offlineCard: { flexDirection: 'row', alignItems: 'center' } });
