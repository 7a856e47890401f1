import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PACKET_TEXT, describePacketScope } from '../../constants/packetText';
import type { PacketScope } from '../../domain/packet';
import type { RegisterRecords } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { formatCalendarDate } from '../../utils/format';
import { AppText } from '../common/AppText';
import { BrandCurve, BrandMark } from '../common/BrandArtwork';
import { RecordCounts } from './RecordCounts';

interface PacketCoverProps {
  scope: PacketScope;
  records: RegisterRecords;
}

/** The packet's scope, date and counts, drawn like the cover of its PDF. */
export function PacketCover({ scope, records }: PacketCoverProps): ReactNode {
  const styles = useStyles();
  const today = useRegister((state) => state.today);
  return (
    <View style={styles.cover}>
      <BrandCurve />
      <View style={layoutStyles.spacedRow}>
        <BrandMark />
        <AppText variant="captionStrong" color="onHeader" isCompact>
          {formatCalendarDate(today)}
        </AppText>
      </View>
      <View>
        <AppText variant="title" color="onHeader" isCompact>
          {PACKET_TEXT.documentTitle}
        </AppText>
        <AppText color="onHeader">{describePacketScope(scope)}</AppText>
      </View>
      <RecordCounts records={records} color="onHeader" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    gap: SPACING.md,
    padding: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.header,
  },
}));
