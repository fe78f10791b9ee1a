import type { SetValues } from '@varco/domain/training/exerciseHistory';
import type { ProgrammeItem } from '@varco/domain/training/programme';
import type { TFunction } from 'i18next';
import { Duration } from 'luxon';

export interface TrainingFormatter {
  /** "62.5 kg", or "body weight" for a `loadKg` of 0 or null. */
  formatLoad: (loadKg: number | null) => string;
  /** "4 × 8 · 60 kg" */
  formatPlan: (item: Pick<ProgrammeItem, 'sets' | 'reps' | 'loadKg'>) => string;
  /** "60 × 8", or "8 reps" at body weight. */
  formatSet: (set: SetValues) => string;
  /** "60 kg × 8", or "8 reps" at body weight. */
  formatSetWithUnit: (set: SetValues) => string;
  /** "1:30" */
  formatDuration: (seconds: number) => string;
  /** "3,420 kg" */
  formatVolume: (volumeKg: number) => string;
  /** "A · Legs" for a `dayIndex` of 0. */
  formatDayLabel: (dayIndex: number, name: string) => string;
}

export function createTrainingFormatter(t: TFunction, locale: string): TrainingFormatter {
  const loadFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });

  function formatKilograms(valueKg: number): string {
    return t('training.kilograms', { value: loadFormat.format(valueKg) });
  }

  function formatLoad(loadKg: number | null): string {
    return loadKg ? formatKilograms(loadKg) : t('training.bodyWeight');
  }

  function joinLoadAndReps(loadText: string, { reps, loadKg }: SetValues): string {
    return loadKg === 0 ? t('training.repCount', { count: reps }) : `${loadText} × ${reps}`;
  }

  return {
    formatLoad,
    formatPlan: ({ sets, reps, loadKg }) => `${sets} × ${reps} · ${formatLoad(loadKg)}`,
    formatSet: (set) => joinLoadAndReps(loadFormat.format(set.loadKg), set),
    formatSetWithUnit: (set) => joinLoadAndReps(formatKilograms(set.loadKg), set),
    formatDuration: (seconds) => Duration.fromObject({ seconds }).toFormat('m:ss'),
    formatVolume: (volumeKg) => formatKilograms(Math.round(volumeKg)),
    formatDayLabel: (dayIndex, name) =>
      `${String.fromCharCode('A'.charCodeAt(0) + dayIndex)} · ${name}`,
  };
}
