import type { ReactNode } from 'react';

import appConfig from '../../../app.json';
import { AppText } from '../../components/common/AppText';
import { LimitationNotice } from '../../components/common/LimitationNotice';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SETTINGS_TEXT } from '../../constants/settingsText';
import { layoutStyles } from '../../theme/layoutStyles';
import { BackupCard } from './BackupCard';
import { DeleteAllCard } from './DeleteAllCard';
import { ExpiryPeriodCard } from './ExpiryPeriodCard';
import { ScoreFormulaCard } from './ScoreFormulaCard';

export function SettingsScreen(): ReactNode {
  return (
    <ScreenLayout title={SETTINGS_TEXT.title}>
      <ScrollColumn>
        <ScoreFormulaCard />
        <ExpiryPeriodCard />
        <BackupCard />
        <SectionHeading title={SETTINGS_TEXT.noticeTitle} isSpaced />
        <LimitationNotice />
        <DeleteAllCard />
        <AppText variant="caption" color="textSecondary" style={layoutStyles.centeredText}>
          {SETTINGS_TEXT.formatVersion(appConfig.expo.version)}
        </AppText>
      </ScrollColumn>
    </ScreenLayout>
  );
}
