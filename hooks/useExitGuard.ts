import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isEnabled`, a back button or gesture closes the screen only if `confirmExit` resolves true. */
export function useExitGuard(isEnabled: boolean, confirmExit: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data }) => {
    void confirmExit().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
