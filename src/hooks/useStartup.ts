import { useEffect, useState } from 'react';

import type { PlatformAdapters } from '../platform/adapters';
import { createServiceContext, isNewerDatabaseError } from '../services/serviceContext';
import type { ServiceContext } from '../services/serviceContext';

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; context: ServiceContext }
  | { status: 'failed'; cause: 'openFailed' | 'newerVersion' };

export function useStartup(platform: PlatformAdapters): {
  startup: Startup;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });
  const isOpening = startup.status === 'opening';

  useEffect(() => {
    if (!isOpening) return;
    createServiceContext(platform).then(
      (context) => setStartup({ status: 'ready', context }),
      (error: unknown) => {
        platform.logError(error);
        const cause = isNewerDatabaseError(error) ? 'newerVersion' : 'openFailed';
        setStartup({ status: 'failed', cause });
      },
    );
  }, [platform, isOpening]);

  return { startup, retryStartup: () => setStartup({ status: 'opening' }) };
}
