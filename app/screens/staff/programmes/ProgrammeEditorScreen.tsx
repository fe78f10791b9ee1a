import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { SubmitButton } from '@/app/screens/shared/SubmitButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useExercises } from '@/hooks/exercises/useExercises';
import { useProgrammeEditor } from '@/hooks/programmes/useProgrammeEditor';

import { DayError } from './DayError';
import { DayExerciseList } from './DayExerciseList';
import { ProgrammeDayTabs } from './ProgrammeDayTabs';
import { ProgrammeDetailsSheet } from './ProgrammeDetailsSheet';
import { ProgrammeExitGuard } from './ProgrammeExitGuard';
import { ProgrammeNotice } from './ProgrammeNotice';
import { ProgrammeTitleBar } from './ProgrammeTitleBar';

const SUBMIT_LABEL_KEYS = {
  new: 'programmes.editor.assign',
  active: 'common.saveChanges',
  outdated: 'common.saveChanges',
  ended: 'programmes.editor.assignAgain',
} as const;

export function ProgrammeEditorScreen({ route }: ScreenProps<'ProgrammeEditor'>): ReactElement {
  const { t } = useTranslation();
  const library = useExercises();
  const editor = useProgrammeEditor(route.params);
  const { form, days, status, isLocked } = editor;

  return (
    <ScreenFrame
      header={<ProgrammeTitleBar editor={editor} memberName={route.params.member.name} />}
      footer={<SubmitButton label={t(SUBMIT_LABEL_KEYS[status])} submission={editor.submission} />}
    >
      <View style={[styles.content, isLocked && styles.locked]}>
        <ProgrammeDayTabs form={form} days={days} />
        <DayError control={form.control} dayIndex={days.selectedIndex} />
        <DayExerciseList
          key={days.selectedKey}
          form={form}
          days={days}
          exercisesById={library.exercisesById}
          notice={<ProgrammeNotice editor={editor} library={library} />}
        />
      </View>
      <ProgrammeDetailsSheet
        programmeForm={form}
        isVisible={editor.isDetailsSheetVisible}
        onClose={() => editor.setIsDetailsSheetVisible(false)}
      />
      <ProgrammeExitGuard control={form.control} isSaved={editor.isSaved} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
