import { useNavigation } from '@react-navigation/native';
import type { Member } from '@varco/domain/accounts/member';
import type { Programme } from '@varco/domain/training/programme';
import type { ProgrammeContent } from '@varco/domain/training/programmeForm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchActiveProgramme } from '@/api/programmes';
import { showToast } from '@/components/showToast';
import { useConfirmDialog } from '@/components/useConfirmDialog';
import { generateUuid } from '@/services/random';

import { useCallable } from '../useCallable';
import { useServices } from '../useServices';
import { useSession } from '../useSession';

export type ProgrammeMember = Pick<Member, 'id' | 'name'>;

interface ProgrammeSave {
  /** The same for every attempt, so a retry after a lost response creates nothing twice. */
  programmeId: string;
  isSaved: boolean;
  saveContent: (content: ProgrammeContent) => Promise<void>;
}

/** Saves the member's active programme, and asks first if that ends another one. */
export function useProgrammeSave(member: ProgrammeMember, storedId?: string): ProgrammeSave {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firebase } = useServices();
  const centreId = useSession().centre.id;
  const requestConfirmation = useConfirmDialog();
  const saveProgramme = useCallable('saveProgramme');
  const [programmeId] = useState(() => storedId ?? generateUuid());
  const [isSaved, setIsSaved] = useState(false);
  const { id: memberId, name } = member;

  function confirmReplacement({ title }: Programme): Promise<boolean> {
    return requestConfirmation({
      title: t('programmes.replacement.title', { title }),
      message: t('programmes.replacement.message', { name }),
      confirmLabel: t('programmes.replacement.action'),
    });
  }

  async function saveContent(content: ProgrammeContent): Promise<void> {
    const activeProgramme = await fetchActiveProgramme(firebase, centreId, memberId);
    // The form can be discarded while the active programme is being read.
    if (!navigation.isFocused()) return;
    const isReplacement = activeProgramme !== null && activeProgramme.id !== programmeId;
    if (isReplacement && !(await confirmReplacement(activeProgramme))) return;

    const input = { ...content, id: programmeId, memberId, active: true };
    await saveProgramme.mutateAsync(input);
    const isUpdate = activeProgramme !== null && activeProgramme.id === storedId;
    const title = isUpdate
      ? t('programmes.editor.updated')
      : t('programmes.editor.assigned', { name });
    showToast({ tone: 'success', title });
    setIsSaved(true);
  }

  return { programmeId, isSaved, saveContent };
}
