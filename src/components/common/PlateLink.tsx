import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PLATE_LINKS } from '../../constants/plateLinks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { layoutStyles } from '../../theme/layoutStyles';
import { TextAction } from './TextAction';

/** Opens the reference plate that answers a question where it comes up. */
export function PlateLink({ topic }: { topic: keyof typeof PLATE_LINKS }): ReactNode {
  const navigation = useAppNavigation();
  const { plateId, label } = PLATE_LINKS[topic];
  return (
    <View style={layoutStyles.row}>
      <TextAction
        icon="book-open-page-variant-outline"
        label={label}
        onPress={() => navigation.navigate('Plate', { plateId })}
      />
    </View>
  );
}
