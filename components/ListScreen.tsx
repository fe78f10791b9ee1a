import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { ScreenFrame, type ScreenSlots } from './ScreenFrame';
import { type ScreenScrollOptions, useScreenScrollProps } from './useScreenScrollProps';

interface ListScreenProps<Item>
  extends
    ScreenSlots,
    ScreenScrollOptions,
    Omit<FlatListProps<Item>, 'onRefresh' | 'refreshing' | 'contentContainerStyle'> {
  ref?: Ref<FlatList<Item>>;
}

/**
 * A screen whose content is a virtualised list. Rows touch, as `ListGroupCell` requires; for
 * separate cards, set a `gap` in `contentStyle`.
 */
export function ListScreen<Item>({
  header,
  footer,
  backdrop,
  onRefresh,
  contentStyle,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const scrollProps = useScreenScrollProps({ onRefresh, contentStyle, hasFooter: Boolean(footer) });

  return (
    <ScreenFrame header={header} footer={footer} backdrop={backdrop}>
      <FlatList {...scrollProps} {...listProps} />
    </ScreenFrame>
  );
}
