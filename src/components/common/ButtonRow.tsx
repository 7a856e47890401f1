import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { ActionButton } from './ActionButton';
import type { ActionButtonProps } from './ActionButton';

/** Buttons that share a row, and stack when their labels no longer fit side by side. */
export function ButtonRow({ buttons }: { buttons: ActionButtonProps[] }): ReactNode {
  return (
    <View style={styles.row}>
      {buttons.map((button, index) => (
        <ActionButton key={index} {...button} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
