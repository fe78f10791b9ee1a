import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Centre } from '@varco/domain/accounts/centre';

import { fetchCentres } from '@/api/centres';

import { useServices } from '../useServices';

export function useCentres(): UseQueryResult<Centre[]> {
  const { firebase } = useServices();
  return useQuery({ queryKey: ['centres'], queryFn: () => fetchCentres(firebase) });
}
