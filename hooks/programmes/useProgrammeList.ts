import { fetchProgrammePage, type ProgrammeRow } from '@/api/programmes';

import { type PagedQueryState, usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

interface ProgrammeList extends PagedQueryState {
  rows: ProgrammeRow[];
}

/** Lists the centre's active or ended programmes, one page at a time. */
export function useProgrammeList(isActive: boolean): ProgrammeList {
  const { firebase } = useServices();
  const criteria = { centreId: useSession().centre.id, isActive };
  const { pages, ...state } = usePagedQuery(['programmes', criteria], (cursor) =>
    fetchProgrammePage(firebase, criteria, cursor),
  );
  return { ...state, rows: state.isLoading ? [] : pages.flatMap((page) => page.rows) };
}
