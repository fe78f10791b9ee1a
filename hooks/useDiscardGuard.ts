import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useDiscardConfirmation } from '@/components/useDiscardConfirmation';

/** Asks before a back button or gesture closes the screen while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
