import type { Programme } from './programme';

/** `outdated` is an active programme that has been saved again since the editor opened. */
export type ProgrammeStatus = 'new' | 'active' | 'outdated' | 'ended';

/**
 * @param openedProgramme The programme as it was when the editor opened; undefined for a new one.
 * @param activeProgramme The member's active programme now; undefined until it has loaded.
 */
export function getProgrammeStatus(
  openedProgramme: Programme | undefined,
  activeProgramme: Programme | null | undefined,
): ProgrammeStatus {
  if (!openedProgramme) return 'new';
  if (activeProgramme === undefined) return openedProgramme.active ? 'active' : 'ended';
  if (activeProgramme?.id !== openedProgramme.id) return 'ended';
  return activeProgramme.updatedAt > openedProgramme.updatedAt ? 'outdated' : 'active';
}
