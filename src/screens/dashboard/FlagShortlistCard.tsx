import { Fragment } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { RowDivider } from '../../components/common/RowDivider';
import { SectionCard } from '../../components/common/SectionCard';
import { TextAction } from '../../components/common/TextAction';
import { TouchTarget } from '../../components/common/TouchTarget';
import { DASHBOARD_TEXT } from '../../constants/dashboardText';
import type { Flag } from '../../domain/records';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';

interface FlagShortlistCardProps {
  title: string;
  rows: { flag: Flag; detail: string; badge: ReactNode; badgeLabel: string }[];
  emptyMessage: string;
  onSeeAll: () => void;
}

export function FlagShortlistCard({
  title,
  rows,
  emptyMessage,
  onSeeAll,
}: FlagShortlistCardProps): ReactNode {
  const navigation = useAppNavigation();
  const seeAllAction = (
    <TextAction
      label={DASHBOARD_TEXT.seeAll}
      accessibleLabel={DASHBOARD_TEXT.formatSeeAll(title)}
      trailingIcon="chevron-right"
      onPress={onSeeAll}
    />
  );
  return (
    <SectionCard title={title} accessory={rows.length > 0 && seeAllAction} style={styles.card}>
      {rows.length === 0 && <AppText color="textSecondary">{emptyMessage}</AppText>}
      {rows.map(({ flag, detail, badge, badgeLabel }, index) => (
        <Fragment key={flag.id}>
          {index > 0 && <RowDivider />}
          <TouchTarget
            label={`${flag.key}. ${badgeLabel}. ${detail}`}
            onPress={() => navigation.navigate('FlagDetail', { flagId: flag.id })}
            style={[layoutStyles.row, styles.row]}
          >
            <View style={layoutStyles.fill}>
              <AppText variant="key">{flag.key}</AppText>
              <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                {detail}
              </AppText>
            </View>
            {badge}
          </TouchTarget>
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm }, row: { minHeight: MIN_TOUCH_SIZE } });
