import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { FormSubmission } from '@/hooks/useFormSubmission';

import { SubmitButton } from './SubmitButton';

interface EditorScreenProps {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  children: ReactNode;
}

/** A screen of form fields, between a back button and a submit button. */
export function EditorScreen({
  title,
  submitLabel,
  submission,
  children,
}: EditorScreenProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScrollScreen
      header={<ScreenTitleBar title={title} onBack={() => navigation.goBack()} />}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
      contentStyle={submission.isSubmitting && styles.locked}
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  // A change made while the request is in flight would not be saved.
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
