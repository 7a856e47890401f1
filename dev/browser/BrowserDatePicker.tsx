import { useState } from 'react';
import type { ReactNode } from 'react';

import { DialogFrame } from '../../src/components/dialogs/DialogFrame';
import { COMMON_TEXT } from '../../src/constants/commonText';
import { isCalendarDate } from '../../src/domain/calendarDate';
import type { DatePickerProps } from '../../src/platform/adapters';
import { RADIUS, SPACING, TYPEFACES } from '../../src/theme/tokens';
import { useAppTheme } from '../../src/theme/useAppTheme';

export function BrowserDatePicker({
  title,
  initialDate,
  minDate,
  maxDate,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <DialogFrame
      title={title}
      onDismiss={onCancel}
      primaryButton={{
        label: COMMON_TEXT.done,
        isDisabled: !isCalendarDate(date),
        onPress: () => onPick(date),
      }}
    >
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minDate}
        max={maxDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: SPACING.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADIUS.control,
          font: `15px ${TYPEFACES.medium}`,
          color: colors.text,
          background: 'none',
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </DialogFrame>
  );
}
