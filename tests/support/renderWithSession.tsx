import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { SessionContext } from '@/hooks/useSession';

import { renderComponent } from './renderComponent';

/** Renders `element` with a fixed `session`. The test mocks the `api/` modules that it calls. */
export function renderWithSession(element, session) {
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });

  return renderComponent(
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{element}</SessionContext>
    </QueryClientProvider>,
  );
}
