import type { Measurement } from '@varco/domain/progress/measurement';
import { useCallback, useState } from 'react';

import { generateUuid } from '@/services/random';

export interface MeasurementTarget {
  /** Changes each time the sheet opens. It is also the id of a new measurement. */
  formId: string;
  /** The measurement to edit, or null to add one. */
  measurement: Measurement | null;
}

interface MeasurementSheetState {
  /** Outlives `isVisible`, so that the sheet keeps its content while it closes. */
  target: MeasurementTarget | null;
  isVisible: boolean;
  openSheet: (measurement: Measurement | null) => void;
  closeSheet: () => void;
}

export function useMeasurementSheet(): MeasurementSheetState {
  const [target, setTarget] = useState<MeasurementTarget | null>(null);
  const [isVisible, setIsVisible] = useState(false);

  const openSheet = useCallback((measurement: Measurement | null) => {
    setTarget({ formId: generateUuid(), measurement });
    setIsVisible(true);
  }, []);

  return { target, isVisible, openSheet, closeSheet: () => setIsVisible(false) };
}
