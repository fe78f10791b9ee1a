import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { CallableInput, CallableName, CallableOutput } from '@varco/domain/callables';

import { callFunction } from '@/api/callFunction';

import { PAGED_QUERY_KEY } from './usePagedQuery';
import { useServices } from './useServices';

export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableOutput<Name>, Error, CallableInput<Name>> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => callFunction(firebase, name, input),
    // Paged lists have no listener. A call that fails may have committed, so it outdates them too.
    onSettled: () =>
      queryClient.invalidateQueries({ queryKey: PAGED_QUERY_KEY, refetchType: 'none' }),
  });
}
