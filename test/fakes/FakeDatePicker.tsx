import { TextInput } from 'react-native';

import type { DatePickerProps } from '../../src/platform/adapters';

export function FakeDatePicker({ initialDate, onPick }: DatePickerProps) {
  return <TextInput aria-label="Date picker" defaultValue={initialDate} onChangeText={onPick} />;
}
