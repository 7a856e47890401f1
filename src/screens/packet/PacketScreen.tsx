import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/common/ActionButton';
import { FooterNote } from '../../components/common/FooterNote';
import { RowDivider } from '../../components/common/RowDivider';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ScrollColumn } from '../../components/common/ScrollColumn';
import { VIRTUAL_LIST_PROPS } from '../../components/common/virtualListProps';
import { SelectionDialog } from '../../components/dialogs/SelectionDialog';
import { FlagFilterDialog } from '../../components/filters/FlagFilterDialog';
import { FlagIdentity } from '../../components/flags/FlagIdentity';
import { NoFlagsState } from '../../components/flags/NoFlagsState';
import { ScoreBadge } from '../../components/flags/ScoreBadge';
import { COMMON_TEXT } from '../../constants/commonText';
import { FLAG_LIST_TEXT } from '../../constants/flagListText';
import { PACKET_TEXT, describeRecordCounts } from '../../constants/packetText';
import type { PacketOptions } from '../../domain/packet';
import type { ScoredFlag } from '../../domain/scoredFlag';
import { usePacketScope } from '../../hooks/usePacketScope';
import { useRegister } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { selectPacketRecords, selectScopedFlags } from '../../services/packet/packetContents';
import { layoutStyles } from '../../theme/layoutStyles';
import { SPACING } from '../../theme/tokens';
import { PacketControls } from './PacketControls';
import { PacketPreview } from './PacketPreview';

const DEFAULT_OPTIONS: PacketOptions = { includesLog: true, includesNotice: true };

function renderFlagRow({ item: { flag, score } }: { item: ScoredFlag }): ReactElement {
  return (
    <View accessible style={styles.flagRow}>
      <View style={layoutStyles.fill}>
        <FlagIdentity flag={flag} />
      </View>
      <ScoreBadge score={score} />
    </View>
  );
}

export function PacketScreen({ navigation, route }: ScreenProps<'Packet'>): ReactNode {
  const [scopeKind, setScopeKind] = useState(route.params?.scopeKind ?? 'all');
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [isEditingScope, setIsEditingScope] = useState(false);
  const register = useRegister((state) => state);
  const scope = usePacketScope(scopeKind);
  const scoredFlags = useMemo(() => selectScopedFlags(register, scope), [register, scope]);
  const records = useMemo(
    () => selectPacketRecords(register, scope, options),
    [register, scope, options],
  );

  if (register.flags.length === 0) {
    return (
      <ScreenLayout title={PACKET_TEXT.title}>
        <ScrollColumn>
          <NoFlagsState icon="file-document-outline" message={PACKET_TEXT.noFlagsMessage} />
        </ScrollColumn>
      </ScreenLayout>
    );
  }

  function editScope(): void {
    Keyboard.dismiss();
    setIsEditingScope(true);
  }

  const isScopeEmpty = scoredFlags.length === 0;
  return (
    <ScreenLayout
      title={PACKET_TEXT.title}
      footer={
        <>
          <FooterNote
            text={isScopeEmpty ? PACKET_TEXT.emptyScopeNote : describeRecordCounts(records)}
          />
          <ActionButton
            label={PACKET_TEXT.continue}
            trailingIcon="arrow-right"
            isDisabled={isScopeEmpty}
            onPress={() => navigation.navigate('Export', { scopeKind, ...options })}
          />
        </>
      }
    >
      <FlatList
        {...VIRTUAL_LIST_PROPS}
        // Android detaches clipped views by default, which takes the focus from the search box.
        removeClippedSubviews={false}
        data={scoredFlags}
        keyExtractor={({ flag }) => flag.id}
        renderItem={renderFlagRow}
        ItemSeparatorComponent={RowDivider}
        contentContainerStyle={[layoutStyles.column, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            <PacketControls
              scopeKind={scopeKind}
              options={options}
              onScopeKindChange={setScopeKind}
              onEditScope={editScope}
              onOptionsChange={setOptions}
            />
            <PacketPreview scope={scope} options={options} records={records} />
          </View>
        }
      />
      {isEditingScope && scopeKind === 'filter' && (
        <FlagFilterDialog onClose={() => setIsEditingScope(false)} />
      )}
      {isEditingScope && scopeKind === 'selection' && (
        <SelectionDialog
          confirmLabel={COMMON_TEXT.done}
          getStatus={(count) => ({
            text: FLAG_LIST_TEXT.formatSelectedCount(count),
            canConfirm: true,
          })}
          onClose={() => setIsEditingScope(false)}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  header: { gap: SPACING.md },
  flagRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
