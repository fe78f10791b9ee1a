import { addDays } from '@varco/domain/common/calendar';
import type { RecordContent } from '@varco/domain/common/editableRecord';
import type { CalendarDate } from '@varco/domain/common/fields';
import type { Measurement } from '@varco/domain/progress/measurement';
import { computeBodyFatPct } from '@varco/domain/progress/measurementForm';

/** The rows with only a weight come from bathroom scales. */
const MEASUREMENTS = [
  { ageDays: 358, weightKg: 70.8, muscleMassKg: 24.1, fatMassKg: 22.9 },
  { ageDays: 329, weightKg: 70.3, muscleMassKg: 24.2, fatMassKg: 22.3 },
  { ageDays: 301, weightKg: 69.4, muscleMassKg: 24.5, fatMassKg: 21.2 },
  { ageDays: 262, weightKg: 69.7, muscleMassKg: null, fatMassKg: null },
  { ageDays: 238, weightKg: 68.8, muscleMassKg: 24.8, fatMassKg: 20.4 },
  { ageDays: 206, weightKg: 68.1, muscleMassKg: 25.1, fatMassKg: 19.5 },
  { ageDays: 176, weightKg: 67.6, muscleMassKg: 25.2, fatMassKg: 19 },
  { ageDays: 156, weightKg: 67.2, muscleMassKg: 25.4, fatMassKg: 18.4 },
  { ageDays: 142, weightKg: 67.4, muscleMassKg: null, fatMassKg: null },
  { ageDays: 106, weightKg: 66.2, muscleMassKg: 25.6, fatMassKg: 17.3 },
  { ageDays: 89, weightKg: 65.8, muscleMassKg: 25.8, fatMassKg: 16.8 },
  { ageDays: 66, weightKg: 66, muscleMassKg: 25.7, fatMassKg: 16.9 },
  { ageDays: 32, weightKg: 64.8, muscleMassKg: 26, fatMassKg: 15.7 },
  { ageDays: 3, weightKg: 64.4, muscleMassKg: 26.1, fatMassKg: 15.2 },
];

export function createMeasurementHistory(today: CalendarDate): RecordContent<Measurement>[] {
  return MEASUREMENTS.map(({ ageDays, weightKg, muscleMassKg, fatMassKg }) => ({
    date: addDays(today, -ageDays),
    weightKg,
    muscleMassKg,
    fatMassKg,
    bodyFatPct: fatMassKg === null ? null : computeBodyFatPct(fatMassKg, weightKg),
    isBodyFatDerived: fatMassKg !== null,
  }));
}
