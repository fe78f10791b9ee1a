import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '@/components/NoticeBanner';
import type { ProgrammeForm } from '@/hooks/programmes/useProgrammeForm';
import { spacingScale } from '@/theme';

interface DayErrorProps extends Pick<ProgrammeForm, 'control'> {
  dayIndex: number;
}

/** Shows an error of the whole day: no exercises, or too many sets. */
export function DayError({ control, dayIndex }: DayErrorProps): ReactElement | null {
  const { errors } = useFormState({ control });
  const itemsError = errors.days?.[dayIndex]?.items;
  // The resolver nests an array's own error under `root` once the array has registered fields.
  const message = itemsError?.root?.message ?? itemsError?.message;

  return message ? <NoticeBanner tone="danger" message={message} style={styles.banner} /> : null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacingScale.lg, marginTop: spacingScale.sm },
});
