import { memo, useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { SectionList, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { SectionHeading } from '../../components/common/SectionHeading';
import { VIRTUAL_LIST_PROPS } from '../../components/common/virtualListProps';
import { getTopicIcon } from '../../components/plates/topicIcons';
import { PLATE_LIBRARY_TEXT } from '../../constants/plateText';
import type { PlateMatch } from '../../domain/plateSearch';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useAppTheme';
import { groupItems } from '../../utils/collections';
import { PlateRow } from './PlateRow';

interface PlateListProps {
  matches: PlateMatch[];
  query: string;
}

/** Groups the plates by topic or, for a search, by the field that matched. */
export const PlateList = memo(function PlateList({ matches, query }: PlateListProps): ReactNode {
  const styles = useStyles();
  const isSearching = query !== '';
  const groups = groupItems(matches, ({ plate, field }) =>
    isSearching ? PLATE_LIBRARY_TEXT.matchHeadings[field] : plate.topic,
  );
  const sections = Array.from(groups, ([key, data]) => ({ key, data }));

  const listRef = useRef<SectionList<PlateMatch, { key: string }>>(null);
  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [matches]);

  return (
    <SectionList
      {...VIRTUAL_LIST_PROPS}
      ref={listRef}
      sections={sections}
      stickySectionHeadersEnabled
      keyExtractor={({ plate }) => String(plate.id)}
      contentContainerStyle={[layoutStyles.column, styles.content]}
      renderSectionHeader={({ section }) => (
        <View style={[layoutStyles.row, styles.header]}>
          <AppIcon name={isSearching ? 'magnify' : getTopicIcon(section.key)} />
          <SectionHeading title={section.key} />
          <AppText variant="caption" color="textSecondary" style={styles.count} isCompact>
            {PLATE_LIBRARY_TEXT.formatPlateCount(section.data.length)}
          </AppText>
        </View>
      )}
      renderItem={({ item }) => <PlateRow plate={item.plate} query={query} />}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  content: { paddingBottom: SPACING.lg },
  header: { paddingVertical: SPACING.sm, backgroundColor: colors.background },
  count: { flexShrink: 0, marginLeft: 'auto' },
}));
