import { useState } from 'react';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { FLAG_DETAIL_TEXT } from '../../constants/flagDetailText';

interface IncrementalListProps<Item> {
  items: Item[];
  pageSize: number;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** Shows a list one page at a time, so that a flag with hundreds of links or decisions opens fast. */
export function IncrementalList<Item>({
  items,
  pageSize,
  renderItem,
}: IncrementalListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const hiddenCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <ActionButton
          variant="secondary"
          label={FLAG_DETAIL_TEXT.formatShowMore(hiddenCount)}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
