import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenLayout } from '../../components/common/ScreenLayout';
import { SearchBox } from '../../components/common/SearchBox';
import { PLATE_LIBRARY_TEXT } from '../../constants/plateText';
import { searchPlates } from '../../domain/plateSearch';
import { PLATES } from '../../services/plateCatalogue';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { NoPlatesState } from './NoPlatesState';
import { PlateList } from './PlateList';
import { TopicChips } from './TopicChips';

export function PlateLibraryScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [topic, setTopic] = useState<string | null>(null);
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(() => searchPlates(PLATES, query), [query]);
  const topicMatches = useMemo(
    () => matches.filter(({ plate }) => topic === null || plate.topic === topic),
    [matches, topic],
  );

  return (
    <ScreenLayout title={PLATE_LIBRARY_TEXT.title}>
      <View style={[layoutStyles.column, styles.search]}>
        <SearchBox
          placeholder={PLATE_LIBRARY_TEXT.searchPlaceholder}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <TopicChips matches={matches} selectedTopic={topic} onSelect={setTopic} />
      {topicMatches.length > 0 ? (
        <PlateList matches={topicMatches} query={query} />
      ) : (
        <NoPlatesState
          topic={topic}
          otherMatchCount={matches.length}
          onClearTopic={() => setTopic(null)}
          onClearSearch={() => setSearchText('')}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: SPACING.md } });
