import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Context, ReactNode } from 'react';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

import { ThemeProvider } from './ThemeProvider';

const ServicesContext = createContext<Services | null>(null);
const StoresContext = createContext<Stores | null>(null);

interface AppProviderProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

export function AppProvider({ services, stores, children }: AppProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <QueryClientProvider client={stores.queryClient}>
          <ThemeProvider>{children}</ThemeProvider>
        </QueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('Context value is null: AppProvider must be an ancestor');
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useStores(): Stores {
  return useRequiredContext(StoresContext);
}
