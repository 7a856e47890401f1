import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../../components/common/OptionRow';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FLAG_LIST_TEXT, SORT_ORDER_TEXT } from '../../constants/flagListText';
import { FLAG_SORT_ORDERS } from '../../domain/flagSort';
import { useFlagList } from '../../hooks/useStores';
import { layoutStyles } from '../../theme/layoutStyles';

export function SortOrderDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { sortOrder, setSortOrder } = useFlagList((state) => state);
  return (
    <DialogFrame title={FLAG_LIST_TEXT.sortTitle} onDismiss={onClose}>
      <View role="radiogroup" aria-label={FLAG_LIST_TEXT.sortTitle} style={layoutStyles.stack}>
        {FLAG_SORT_ORDERS.map((order) => (
          <OptionRow
            key={order}
            {...SORT_ORDER_TEXT[order]}
            isSelected={order === sortOrder}
            onPress={() => {
              setSortOrder(order);
              onClose();
            }}
          />
        ))}
      </View>
    </DialogFrame>
  );
}
