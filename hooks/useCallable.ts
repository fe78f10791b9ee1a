import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CallableInput, CallableName, CallableOutput } from '@varco/domain/callables';

import { callFunction } from '@/api/callFunction';

import { useServices } from './useServices';

export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableOutput<Name>, Error, CallableInput<Name>> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (input) => callFunction(firebase, name, input) });
}
