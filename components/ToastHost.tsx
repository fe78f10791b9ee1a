import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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

interface ToastHostProps extends Pick<ToastProps, 'position' | 'onShow' | 'onHide'> {
  footerHeight?: number;
}

export function ToastHost({
  position = 'bottom',
  footerHeight = 0,
  ...handlers
}: ToastHostProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const tabBarHeight = insets.bottom + controlSize.tabBar;

  return (
    // The library reads `bottomOffset` once per toast, but a toast can outlive its screen's footer.
    <View style={[styles.area, { bottom: Math.max(0, footerHeight - tabBarHeight) }]}>
      <Toast
        type="empty"
        config={TOAST_CONFIG}
        position={position}
        topOffset={insets.top + spacingScale.md}
        bottomOffset={tabBarHeight + spacingScale.md}
        animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
        {...handlers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
