import type { ReactElement } from 'react';

import { ListPlaceholder } from '@/components/ListPlaceholder';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { SurfaceCard } from '@/components/SurfaceCard';
import { controlSize, cornerRadius } from '@/theme';

export function ProgrammePlaceholder(): ReactElement {
  return (
    <>
      <LoadingPlaceholder height={controlSize.touchTarget} borderRadius={cornerRadius.field} />
      <SurfaceCard>
        <LoadingPlaceholder width="20%" height={11} />
        <LoadingPlaceholder width="36%" height={18} />
        <LoadingPlaceholder width="48%" height={11} />
        <LoadingPlaceholder height={controlSize.regular} borderRadius={cornerRadius.button} />
      </SurfaceCard>
      <ListPlaceholder rowCount={4} />
    </>
  );
}
