import { toLocalCalendarDate } from '../../src/domain/calendarDate';
import type { CalendarDate } from '../../src/domain/calendarDate';
import type { RegisterRecords } from '../../src/domain/records';
import type { PlatformAdapters } from '../../src/platform/adapters';
import { createLongestRecords } from './createLongestRecords';
import { createSampleRecords } from './createSampleRecords';
import { generateRecords } from './generateRecords';

const DATASETS: Record<string, (today: CalendarDate) => RegisterRecords> = {
  empty: (today) => generateRecords(0, today),
  sample: createSampleRecords,
  longest: createLongestRecords,
  standard: (today) => generateRecords(5000, today),
};

/** Fills the database with the named dataset whenever it opens as a fresh install. */
export function withDataset(platform: PlatformAdapters, datasetName: string): PlatformAdapters {
  const createRecords = DATASETS[datasetName];
  if (!createRecords) throw new Error(`Unknown dataset "${datasetName}"`);
  return {
    ...platform,
    async openRepository() {
      const repository = await platform.openRepository();
      return {
        ...repository,
        async readRegister() {
          const register = await repository.readRegister();
          if (register.settings.noticeAcknowledged) return register;
          await repository.writeChange({
            ...createRecords(toLocalCalendarDate(platform.getNow())),
            settings: { ...register.settings, noticeAcknowledged: true },
          });
          return repository.readRegister();
        },
      };
    },
  };
}
