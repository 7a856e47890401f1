import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { COMMON_TEXT } from '../../constants/commonText';
import { BRAND_MARK_PATH } from '../../theme/brandMark';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { AppText } from './AppText';

interface BrandHeaderProps {
  icons?: ReactNode;
  children?: ReactNode;
}

/** The blue header with its darker curve, ending in the rounded top of the sheet below it. */
export function BrandHeader({ icons, children }: BrandHeaderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.curve} />
      <View style={[layoutStyles.column, styles.content]}>
        <View style={styles.titleRow}>
          <Svg aria-hidden width={28} height={28} viewBox="0 0 24 24">
            <Path
              d={BRAND_MARK_PATH}
              fill="none"
              stroke={colors.onHeader}
              strokeWidth={1.8}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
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
  curve: {
    position: 'absolute',
    top: -240,
    bottom: 0,
    left: 0,
    right: '31%',
    borderBottomRightRadius: 240,
    backgroundColor: colors.headerAccent,
  },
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
