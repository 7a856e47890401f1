import { commitChange } from './commitChange';
import type { ServiceContext } from './serviceContext';

export function acknowledgeNotice(context: ServiceContext): Promise<void> {
  return commitChange(context, ({ settings }) => ({
    settings: { ...settings, noticeAcknowledged: true },
  }));
}
