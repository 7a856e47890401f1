import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/common/ActionButton';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { COMPARE_TEXT } from '../../constants/compareText';
import { canCompareFlags } from '../../domain/comparisonLimits';
import { useRegister, useSelection } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectScoredFlags } from '../../store/registerSelectors';
import { ComparisonPickerDialog } from './ComparisonPickerDialog';
import { ComparisonTable } from './ComparisonTable';
import { SelectionGuidance } from './SelectionGuidance';

export function CompareScreen({ navigation }: ScreenProps<'Compare'>): ReactNode {
  const allFlags = useRegister(selectScoredFlags);
  const selectedFlagIds = useSelection((state) => state.selectedFlagIds);
  const selectedFlags = useMemo(() => {
    const selectedIds = new Set(selectedFlagIds);
    return allFlags.filter(({ flag }) => selectedIds.has(flag.id));
  }, [allFlags, selectedFlagIds]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  const canCompare = canCompareFlags(selectedFlags.length);

  return (
    <ScreenLayout
      title={COMPARE_TEXT.title}
      headerAction={
        canCompare
          ? {
              label: COMPARE_TEXT.edit,
              accessibleLabel: COMPARE_TEXT.editLabel,
              onPress: openPicker,
            }
          : undefined
      }
      footer={
        canCompare && (
          <ActionButton
            label={COMPARE_TEXT.makePacket}
            icon="file-document-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Packet', { scopeKind: 'selection' })}
          />
        )
      }
    >
      {canCompare ? (
        <ComparisonTable scoredFlags={selectedFlags} />
      ) : (
        <ScrollColumn>
          <SelectionGuidance
            allFlags={allFlags}
            selectedFlags={selectedFlags}
            onChoose={openPicker}
          />
        </ScrollColumn>
      )}
      {isPickerOpen && <ComparisonPickerDialog onClose={() => setIsPickerOpen(false)} />}
    </ScreenLayout>
  );
}
