import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { FooterNote } from '../../components/common/FooterNote';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import { EXPIRY_PERIOD_TEXT } from '../../constants/settingsText';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { useRetryableAction } from '../../hooks/useRetryableAction';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister, useToast } from '../../hooks/useStores';
import { saveDefaultExpiryDays } from '../../services/settingsService';
import { layoutStyles } from '../../theme/layoutStyles';
import { ExpiryPeriodDialog } from './ExpiryPeriodDialog';

export function ExpiryPeriodCard(): ReactNode {
  const context = useServiceContext();
  const showToast = useToast((state) => state.showToast);
  const dayCount = useRegister((state) => state.settings.defaultExpiryDays);
  const [isEditing, setIsEditing] = useState(false);
  const reset = useRetryableAction(async () => {
    await saveDefaultExpiryDays(context, DEFAULT_SETTINGS.defaultExpiryDays);
    showToast({ tone: 'success', message: EXPIRY_PERIOD_TEXT.resetDone });
  });

  async function savePeriod(newDayCount: number): Promise<void> {
    await saveDefaultExpiryDays(context, newDayCount);
    setIsEditing(false);
    showToast({ tone: 'success', message: EXPIRY_PERIOD_TEXT.formatSaved(newDayCount) });
  }

  return (
    <SectionCard title={EXPIRY_PERIOD_TEXT.title}>
      <View>
        <View style={layoutStyles.spacedRow}>
          <AppText variant="headline" color="primary" isCompact>
            {EXPIRY_PERIOD_TEXT.formatPeriod(dayCount)}
          </AppText>
          <TextAction
            icon="pencil-outline"
            label={EXPIRY_PERIOD_TEXT.change}
            accessibleLabel={EXPIRY_PERIOD_TEXT.changeLabel}
            onPress={() => setIsEditing(true)}
          />
        </View>
        <AppText variant="caption" color="textSecondary">
          {EXPIRY_PERIOD_TEXT.explanation}
        </AppText>
      </View>
      <View style={layoutStyles.stack}>
        <ActionButton
          label={EXPIRY_PERIOD_TEXT.reset}
          icon="restore"
          variant="secondary"
          onPress={reset.run}
          isPending={reset.isPending}
        />
        <FooterNote text={EXPIRY_PERIOD_TEXT.resetHint} />
      </View>
      {isEditing && (
        <ExpiryPeriodDialog
          initialDayCount={dayCount}
          onSave={savePeriod}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </SectionCard>
  );
}
