import type { ReactNode } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { COMMON_TEXT } from '../../constants/commonText';
import { PLATE_LIBRARY_TEXT } from '../../constants/plateText';

interface NoPlatesStateProps {
  topic: string | null;
  /** The number of matches outside `topic`. */
  otherMatchCount: number;
  onClearTopic: () => void;
  onClearSearch: () => void;
}

export function NoPlatesState(props: NoPlatesStateProps): ReactNode {
  const { topic, otherMatchCount } = props;
  const { message, action } =
    topic !== null && otherMatchCount > 0
      ? {
          message: PLATE_LIBRARY_TEXT.formatOtherTopics(topic, otherMatchCount),
          action: { label: PLATE_LIBRARY_TEXT.searchAllTopics, onPress: props.onClearTopic },
        }
      : {
          message: PLATE_LIBRARY_TEXT.noMatchMessage,
          action: { label: COMMON_TEXT.clearSearch, onPress: props.onClearSearch },
        };
  return (
    <ScrollColumn>
      <EmptyState
        icon="book-open-page-variant-outline"
        badgeIcon="magnify"
        title={PLATE_LIBRARY_TEXT.noMatchTitle}
        message={message}
        actions={[{ ...action, variant: 'secondary' }]}
      />
    </ScrollColumn>
  );
}
