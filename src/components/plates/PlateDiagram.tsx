import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PLATE_IMAGES } from '../../assets/plates/plateImages';
import type { Plate } from '../../domain/plateSearch';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';

const DIAGRAM_ASPECT_RATIO = 358 / 240;

interface PlateDiagramProps {
  plate: Plate;
  /** A thumbnail is decorative: the row around it carries the label. */
  isThumbnail?: boolean;
}

/** Takes the width of its parent. */
export function PlateDiagram({ plate, isThumbnail = false }: PlateDiagramProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden={isThumbnail} style={[styles.frame, isThumbnail && styles.thumbnail]}>
      <Image
        source={PLATE_IMAGES[plate.imageAsset]}
        accessible={!isThumbnail}
        accessibilityLabel={isThumbnail ? '' : plate.altText}
        accessibilityIgnoresInvertColors
        style={layoutStyles.fill}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: '100%',
    aspectRatio: DIAGRAM_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.plateBackground,
  },
  thumbnail: { borderRadius: RADIUS.pill },
}));
