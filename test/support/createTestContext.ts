import type { Register } from '../../src/domain/records';
import { EMPTY_REGISTER } from '../../src/domain/registerChange';
import { createServiceContext } from '../../src/services/serviceContext';
import { createFakePlatform } from '../fakes/fakePlatform';
import { createInMemoryRepository } from '../fakes/inMemoryRepository';

/** A register past the first-run notice that holds `records`. */
export function createRegister(records: Partial<Register> = {}): Register {
  return {
    ...EMPTY_REGISTER,
    settings: { ...EMPTY_REGISTER.settings, noticeAcknowledged: true },
    ...records,
  };
}

/** A service context over the fakes, for tests without screens. */
export async function createTestContext(records: Partial<Register> = {}) {
  const repository = createInMemoryRepository(createRegister(records));
  const { platform, device } = createFakePlatform(repository);
  return { context: await createServiceContext(platform), repository, device };
}
