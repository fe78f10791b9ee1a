import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';

import { Divider } from './Divider';
import { SurfaceCard } from './SurfaceCard';

interface ListGroupProps {
  children: ReactNode;
}

/** A card with a divider between its rows. A virtualised list uses `ListGroupCell` instead. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <SurfaceCard isPadded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </SurfaceCard>
  );
}
