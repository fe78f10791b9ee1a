import { StackActions, useNavigation } from '@react-navigation/native';
import type { Reader } from '@varco/domain/access/reader';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCallableAction, type CallableAction } from '../useCallableAction';
import { useSession } from '../useSession';

/** Also closes the screen once `reader` is deleted, from this phone or from another. */
export function useReaderDeletion(reader: Reader): CallableAction {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // A new reader can reach this screen before it reaches the session.
  const isListed = useSession().readers.some(({ id }) => id === reader.id);
  const [wasListed, setWasListed] = useState(isListed);
  if (isListed && !wasListed) setWasListed(true);

  const isDeleted = wasListed && !isListed;
  useEffect(() => {
    if (isDeleted) navigation.dispatch(StackActions.popTo('Readers'));
  }, [navigation, isDeleted]);

  return useCallableAction('deleteReader', {
    input: { readerId: reader.id },
    confirmation: {
      title: t('centre.readerDeletion.title', { label: reader.label }),
      message: t('centre.readerDeletion.message'),
      confirmLabel: t('centre.readerDeletion.action'),
      isDestructive: true,
    },
    successTitle: t('centre.readerDeletion.done'),
  });
}
