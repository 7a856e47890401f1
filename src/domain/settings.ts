import type { RegisterSettings } from './records';
import type { ValidationError } from './validationError';

export const MIN_EXPIRY_DAYS = 1;
export const MAX_EXPIRY_DAYS = 3650;

export const DEFAULT_SETTINGS: RegisterSettings = {
  defaultExpiryDays: 90,
  noticeAcknowledged: false,
};

export function validateDefaultExpiryDays(dayCount: number): ValidationError[] {
  if (Number.isInteger(dayCount) && dayCount >= MIN_EXPIRY_DAYS && dayCount <= MAX_EXPIRY_DAYS) {
    return [];
  }
  return [
    {
      field: 'defaultExpiryDays',
      code: 'expiry_period_out_of_range',
      minDays: MIN_EXPIRY_DAYS,
      maxDays: MAX_EXPIRY_DAYS,
    },
  ];
}
