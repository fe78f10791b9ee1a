import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastProps,
} from 'react-native-toast-message';

import { controlSize, spacingScale } from '@/theme';

import type { ToastContent } from './showToast';
import { ToastCard } from './ToastCard';
import { useReducedMotion } from './useReducedMotion';

const INSTANT_ANIMATION: ToastProps['animationConfig'] = { type: 'timing', duration: 0 };

const TOAST_CONFIG: ToastConfig = {
  themed: ({ props, isVisible }: ToastConfigParams<ToastContent>) => (
    <ToastCard {...props} isVisible={isVisible} />
  ),
  // The library renders its default type until the first toast is shown.
  empty: () => null,
};

type ToastHostProps = Pick<ToastProps, 'position' | 'onShow' | 'onHide'>;

export function ToastHost({ position = 'bottom', ...handlers }: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      type="empty"
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + spacingScale.md}
      bottomOffset={insets.bottom + controlSize.tabBar + spacingScale.md}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
      {...handlers}
    />
  );
}
