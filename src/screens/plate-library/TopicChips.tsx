import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { getTopicIcon } from '../../components/plates/topicIcons';
import { PLATE_LIBRARY_TEXT } from '../../constants/plateText';
import type { PlateMatch } from '../../domain/plateSearch';
import { PLATES } from '../../services/plateCatalogue';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { groupItems } from '../../utils/collections';

interface TopicChipsProps {
  matches: PlateMatch[];
  /** `null` selects every topic. */
  selectedTopic: string | null;
  onSelect: (topic: string | null) => void;
}

/** A chip for each topic that has a match. The selected topic keeps its chip even with none. */
export function TopicChips({ matches, selectedTopic, onSelect }: TopicChipsProps): ReactNode {
  const matchesByTopic = groupItems(matches, ({ plate }) => plate.topic);
  const topics = Array.from(new Set(PLATES.map(({ topic }) => topic))).filter(
    (topic) => matchesByTopic.has(topic) || topic === selectedTopic,
  );

  function renderChip(topic: string | null): ReactNode {
    const name = topic ?? PLATE_LIBRARY_TEXT.allTopics;
    const matchCount = topic === null ? matches.length : (matchesByTopic.get(topic)?.length ?? 0);
    return (
      <ChoiceChip
        key={name}
        role="radio"
        label={PLATE_LIBRARY_TEXT.formatChip(name, matchCount)}
        accessibleLabel={PLATE_LIBRARY_TEXT.formatChipLabel(name, matchCount)}
        icon={topic === null ? undefined : getTopicIcon(topic)}
        isSelected={topic === selectedTopic}
        onPress={() => onSelect(topic)}
      />
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={PLATE_LIBRARY_TEXT.topics}
      style={[layoutStyles.column, styles.group]}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {[null, ...topics].map(renderChip)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
