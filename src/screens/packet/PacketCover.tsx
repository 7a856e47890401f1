import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/common/AppText';
import { PACKET_TEXT, describePacketScope } from '../../constants/packetText';
import type { PacketScope } from '../../domain/packet';
import type { RegisterRecords } from '../../domain/records';
import { useRegister } from '../../hooks/useStores';
import { BRAND_MARK_PATH } from '../../theme/brandMark';
import { layoutStyles } from '../../theme/layoutStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createThemedStyles, useAppTheme } from '../../theme/useAppTheme';
import { formatCalendarDate } from '../../utils/format';
import { RecordCounts } from './RecordCounts';

interface PacketCoverProps {
  scope: PacketScope;
  records: RegisterRecords;
}

/** The packet's scope, date and counts, drawn like the cover of its PDF. */
export function PacketCover({ scope, records }: PacketCoverProps): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const today = useRegister((state) => state.today);
  return (
    <View style={styles.cover}>
      <View style={styles.curve} />
      <View style={layoutStyles.spacedRow}>
        <Svg aria-hidden width={26} height={26} viewBox="0 0 24 24">
          <Path
            d={BRAND_MARK_PATH}
            fill="none"
            stroke={colors.onHeader}
            strokeWidth={1.8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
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
  curve: {
    position: 'absolute',
    top: -240,
    bottom: 0,
    left: 0,
    right: '28%',
    borderBottomRightRadius: 240,
    backgroundColor: colors.headerAccent,
  },
}));
