import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SurfaceCard } from './SurfaceCard';

interface ListGroupCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Wraps one row of a virtualised list, so that adjacent rows look like a single `ListGroup`. */
export function ListGroupCell({ index, rowCount, children }: ListGroupCellProps): ReactElement {
  return (
    <SurfaceCard
      isPadded={false}
      style={[index > 0 && styles.joinedAbove, index < rowCount - 1 && styles.joinedBelow]}
    >
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
