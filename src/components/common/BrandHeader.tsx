import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMMON_TEXT } from '../../constants/commonText';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { AppText } from './AppText';
import { BrandCurve, BrandMark } from './BrandArtwork';

interface BrandHeaderProps {
  icons?: ReactNode;
  children?: ReactNode;
}

/** The blue header with its darker curve, ending in the rounded top of the sheet below it. */
export function BrandHeader({ icons, children }: BrandHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <BrandCurve />
      <View style={[layoutStyles.column, styles.content]}>
        <View style={styles.titleRow}>
          <BrandMark />
          <AppText role="heading" variant="title" color="onHeader" style={styles.title} isCompact>
            {COMMON_TEXT.appName}
          </AppText>
          {icons}
        </View>
        {children}
      </View>
      <View style={styles.sheetTop} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { overflow: 'hidden', backgroundColor: colors.header },
  content: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  titleRow: { minHeight: 52, flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  title: { flex: 1, marginLeft: SPACING.sm },
  sheetTop: {
    height: RADIUS.sheet,
    marginBottom: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
