import { memo } from 'react';
import type { ReactNode } from 'react';
import { Keyboard, Text, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { TouchTarget } from '../../components/common/TouchTarget';
import { PlateDiagram } from '../../components/plates/PlateDiagram';
import { PLATE_LIBRARY_TEXT, PLATE_TEXT } from '../../constants/plateText';
import { getPlateExcerpt } from '../../domain/plateSearch';
import type { Plate } from '../../domain/plateSearch';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING, TYPEFACES } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

interface PlateRowProps {
  plate: Plate;
  query: string;
}

export const PlateRow = memo(function PlateRow({ plate, query }: PlateRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { prefix, match, suffix } = getPlateExcerpt(plate, query);

  function openPlate(): void {
    Keyboard.dismiss();
    navigation.navigate('Plate', { plateId: plate.id });
  }

  return (
    <TouchTarget
      label={PLATE_LIBRARY_TEXT.formatRowLabel(plate)}
      onPress={openPlate}
      style={styles.card}
    >
      <View style={styles.thumbnail}>
        <PlateDiagram plate={plate} isThumbnail />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="micro" color="primary" isCompact>
          {query === ''
            ? PLATE_TEXT.formatNumber(plate.id)
            : PLATE_LIBRARY_TEXT.formatNumberAndTopic(plate)}
        </AppText>
        <AppText variant="bodyStrong">{plate.title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {prefix}
          <Text style={styles.match}>{match}</Text>
          {suffix}
        </AppText>
      </View>
    </TouchTarget>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: '32%', maxWidth: 140 },
  match: {
    fontFamily: TYPEFACES.semiBold,
    color: colors.text,
    backgroundColor: colors.warningContainer,
  },
}));
