import { useState } from 'react';
import type { ReactNode } from 'react';

import { FORM_TEXT } from '../../constants/commonText';
import { MIN_CALENDAR_DATE } from '../../domain/calendarDate';
import type { CalendarDate } from '../../domain/calendarDate';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useRegister } from '../../hooks/useStores';
import { formatCalendarDate } from '../../utils/format';
import type { FieldMessageProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldMessageProps {
  label: string;
  value: CalendarDate | null;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DateField({
  label,
  value,
  minDate = MIN_CALENDAR_DATE,
  maxDate,
  onChange,
  ...messageProps
}: DateFieldProps): ReactNode {
  const { DatePicker } = useServiceContext().platform;
  const today = useRegister((state) => state.today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // The native pickers show an out-of-range date as the nearest limit without reporting it.
  let initialDate = value ?? today;
  if (initialDate < minDate) initialDate = minDate;
  if (maxDate && initialDate > maxDate) initialDate = maxDate;

  return (
    <>
      <SelectField
        {...messageProps}
        label={label}
        valueText={value && formatCalendarDate(value)}
        placeholder={FORM_TEXT.noDate}
        icon="calendar-blank-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          initialDate={initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onCancel={() => setIsPickerOpen(false)}
          onPick={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
