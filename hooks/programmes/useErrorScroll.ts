import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import { spacingScale } from '@/theme';

import type { ProgrammeDays } from './useProgrammeDays';

/** Lets the error message, or the rows of a newly selected day, be laid out first. */
const LAYOUT_DELAY_MS = 100;

interface ErrorScrollProps<Item> extends Pick<FlatListProps<Item>, 'onScrollToIndexFailed'> {
  ref: RefObject<FlatList<Item> | null>;
}

/** Returns the props that scroll a list to the bottom of a row, where its error message is. */
export function useErrorScroll<Item>({
  scrollIndex,
  setScrollIndex,
}: ProgrammeDays): ErrorScrollProps<Item> {
  const ref = useRef<FlatList<Item>>(null);

  useEffect(() => {
    if (scrollIndex === null) return;
    const timer = setInterval(() => {
      setScrollIndex(null);
      ref.current?.scrollToIndex({
        index: scrollIndex,
        viewPosition: 1,
        viewOffset: -spacingScale.md,
        animated: false,
      });
    }, LAYOUT_DELAY_MS);
    return () => clearInterval(timer);
  }, [scrollIndex, setScrollIndex]);

  return {
    ref,
    // A virtualised row has no layout until the list is near it, so the next interval retries.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setScrollIndex(index);
    },
  };
}
