import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { ToastProvider } from '@/components/ui/toast';
import { queryClient } from '@/hooks/api/query-client';
import { store } from '@/store';
import { GestureRoot } from './gesture-root';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureRoot>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>{children}</ToastProvider>
        </QueryClientProvider>
      </StoreProvider>
    </GestureRoot>
  );
}
