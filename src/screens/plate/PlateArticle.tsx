import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/common/AppIcon';
import { AppText } from '../../components/common/AppText';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { SectionCard } from '../../components/common/SectionCard';
import { TonePill } from '../../components/common/TonePill';
import { PlateDiagram } from '../../components/plates/PlateDiagram';
import { getTopicIcon } from '../../components/plates/topicIcons';
import { PLATE_TEXT } from '../../constants/plateText';
import type { Plate } from '../../domain/plateSearch';
import { PLATES } from '../../services/plateCatalogue';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';

/** Keeps lines readable and the diagram sharp on a tablet. */
const MAX_ARTICLE_WIDTH = 570;

export function PlateArticle({ plate }: { plate: Plate }): ReactNode {
  return (
    <ScrollColumn contentContainerStyle={styles.article}>
      <View style={layoutStyles.stack}>
        <View style={layoutStyles.spacedRow}>
          <TonePill label={plate.topic} icon={getTopicIcon(plate.topic)} />
          <AppText variant="caption" color="textSecondary" isCompact>
            {PLATE_TEXT.formatPosition(plate.id, PLATES.length)}
          </AppText>
        </View>
        <AppText role="heading" variant="title">
          {plate.title}
        </AppText>
      </View>
      <PlateDiagram plate={plate} />
      {plate.body.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} variant="paragraph" selectable>
          {paragraph}
        </AppText>
      ))}
      <SectionCard title={PLATE_TEXT.checksTitle}>
        {plate.checks.map((check) => (
          <View key={check} style={styles.check}>
            <AppIcon name="check" color="success" />
            <AppText style={layoutStyles.fill} selectable>
              {check}
            </AppText>
          </View>
        ))}
      </SectionCard>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  article: { maxWidth: MAX_ARTICLE_WIDTH },
  check: { flexDirection: 'row', gap: SPACING.sm },
});
