import { createContext, useContext } from 'react';

import type { ServiceContext } from '../services/serviceContext';

export const ServiceReactContext = createContext<ServiceContext | null>(null);

export function useServiceContext(): ServiceContext {
  const context = useContext(ServiceReactContext);
  if (!context) throw new Error('useServiceContext was called outside ServiceReactContext');
  return context;
}
