import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { COMMON_TEXT } from '../../constants/commonText';
import { toLocalCalendarDate, toLocalNoon } from '../../domain/calendarDate';
import { useAppTheme } from '../../theme/useAppTheme';
import type { DatePickerProps } from '../adapters';

/** The inline iOS calendar is 320 pt wide and does not fit a dialog on a narrower window. */
const MIN_CALENDAR_WINDOW_WIDTH = 375;

function getDateRange({ minDate, maxDate }: DatePickerProps): {
  minimumDate: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: toLocalNoon(minDate),
    maximumDate: maxDate ? toLocalNoon(maxDate) : undefined,
  };
}

function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.initialDate),
      ...getDateRange(props),
      onValueChange: (_event, date) => props.onPick(toLocalCalendarDate(date)),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    });
  });
  useEffect(() => openPicker(), []);
  return null;
}

function IosDatePicker(props: DatePickerProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const { width } = useWindowDimensions();
  const [date, setDate] = useState(props.initialDate);
  return (
    <DialogFrame
      title={props.title}
      onDismiss={props.onCancel}
      primaryButton={{ label: COMMON_TEXT.done, onPress: () => props.onPick(date) }}
    >
      <DateTimePicker
        mode="date"
        display={width < MIN_CALENDAR_WINDOW_WIDTH ? 'spinner' : 'inline'}
        value={toLocalNoon(date)}
        {...getDateRange(props)}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(toLocalCalendarDate(pickedDate))}
        style={styles.picker}
      />
    </DialogFrame>
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
