import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { CalendarDate } from '../domain/calendarDate';
import type { Register } from '../domain/records';

/** A copy of the database, and the day on which scores are calculated. Only services write it. */
export interface RegisterState extends Register {
  today: CalendarDate;
}

export function createRegisterStore(
  register: Register,
  today: CalendarDate,
): StoreApi<RegisterState> {
  return createStore(() => ({ ...register, today }));
}
