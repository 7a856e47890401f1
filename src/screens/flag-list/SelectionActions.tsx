import type { ReactNode } from 'react';

import { ButtonRow } from '../../components/common/ButtonRow';
import { FooterNote } from '../../components/common/FooterNote';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { canCompareFlags } from '../../domain/comparisonLimits';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function SelectionActions({ selectedCount }: { selectedCount: number }): ReactNode {
  const navigation = useAppNavigation();
  const canCompare = canCompareFlags(selectedCount);
  return (
    <>
      {!canCompare && <FooterNote text={FLAG_LIST_TEXT.formatCompareLimit(selectedCount)} />}
      <ButtonRow
        buttons={[
          {
            label: FLAG_LIST_TEXT.packet,
            icon: 'file-document-outline',
            variant: 'secondary',
            isDisabled: selectedCount === 0,
            onPress: () => navigation.navigate('Packet', { scopeKind: 'selection' }),
          },
          {
            label: FLAG_LIST_TEXT.compare,
            icon: 'compare-horizontal',
            isDisabled: !canCompare,
            onPress: () => navigation.navigate('Compare'),
          },
        ]}
      />
    </>
  );
}
