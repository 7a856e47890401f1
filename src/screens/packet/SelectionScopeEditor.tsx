import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChoiceChip } from '../../components/common/ChoiceChip';
import { FooterNote } from '../../components/common/FooterNote';
import { FlagPickerDialog } from '../../components/dialogs/FlagPickerDialog';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { PACKET_TEXT } from '../../constants/packetText';
import { useRegister, useSelection } from '../../hooks/useStores';
import { selectScoredFlags } from '../../store/registerSelectors';
import { layoutStyles } from '../../theme/layoutStyles';

/** Edits the selection that the Flag list and Compare share. */
export function SelectionScopeEditor(): ReactNode {
  const scoredFlags = useRegister(selectScoredFlags);
  const { selectedFlagIds, setSelectedFlagIds, toggleFlagId } = useSelection((state) => state);
  /** The selection to go back to on Cancel; `null` while the dialog is closed. */
  const [previousFlagIds, setPreviousFlagIds] = useState<string[] | null>(null);

  return (
    <View style={layoutStyles.wrappingRow}>
      <ChoiceChip
        icon="checkbox-multiple-marked-outline"
        label={PACKET_TEXT.chooseFlags}
        onPress={() => setPreviousFlagIds(selectedFlagIds)}
      />
      {selectedFlagIds.length > 0 && (
        <ChoiceChip
          icon="close"
          label={PACKET_TEXT.clearSelection}
          onPress={() => setSelectedFlagIds([])}
        />
      )}
      {previousFlagIds && (
        <FlagPickerDialog
          title={PACKET_TEXT.chooseFlags}
          candidates={scoredFlags}
          selectedFlagIds={selectedFlagIds}
          status={<FooterNote text={FLAG_LIST_TEXT.formatSelectedCount(selectedFlagIds.length)} />}
          confirmAction={{ label: COMMON_TEXT.done, onPress: () => setPreviousFlagIds(null) }}
          onPick={({ id }) => toggleFlagId(id)}
          onDismiss={() => {
            setSelectedFlagIds(previousFlagIds);
            setPreviousFlagIds(null);
          }}
        />
      )}
    </View>
  );
}
