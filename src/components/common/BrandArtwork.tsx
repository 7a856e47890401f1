import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK_PATH } from '../../theme/brandMark';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';

const CURVE_RADIUS = 240;

export function BrandMark(): ReactNode {
  const { colors } = useAppTheme();
  return (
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
  );
}

/** The darker curve behind the content of a blue parent, which must hide its overflow. */
export function BrandCurve(): ReactNode {
  return <View style={useStyles().curve} />;
}

const useStyles = createThemedStyles((colors) => ({
  curve: {
    position: 'absolute',
    top: -CURVE_RADIUS,
    bottom: 0,
    left: 0,
    right: '30%',
    borderBottomRightRadius: CURVE_RADIUS,
    backgroundColor: colors.headerAccent,
  },
}));
