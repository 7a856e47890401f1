import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';

import { TYPEFACES } from '../../theme/tokens';
import { FieldFrame } from './FieldFrame';
import type { FieldMessageProps } from './FieldFrame';

type InputOptions = Pick<
  TextInputProps,
  | 'multiline'
  | 'inputMode'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoCorrect'
  | 'placeholder'
  | 'onSubmitEditing'
  | 'submitBehavior'
  | 'enterKeyHint'
  | 'selectTextOnFocus'
>;

interface TextFieldProps extends FieldMessageProps, InputOptions {
  label: string;
  value: string;
  onChange: (value: string) => void;
  isMonospace?: boolean;
}

/** An outlined input with a floating label. */
export const TextField = memo(function TextField(props: TextFieldProps): ReactNode {
  const { label, hint, error, actions, onChange, isMonospace, ...inputProps } = props;
  return (
    <FieldFrame hint={hint} error={error} actions={actions}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        onChangeText={onChange}
        style={styles.input}
        contentStyle={[isMonospace && styles.monospace, props.multiline && styles.multiline]}
        {...inputProps}
      />
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  input: { fontSize: 15 },
  monospace: { fontFamily: TYPEFACES.mono },
  multiline: { minHeight: 96, maxHeight: 200 },
});
