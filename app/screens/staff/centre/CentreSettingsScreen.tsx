import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/app/screens/shared/EditorScreen';
import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBanner } from '@/components/NoticeBanner';
import { SectionTitle } from '@/components/SectionTitle';
import { useCentreSettingsForm } from '@/hooks/centre/useCentreSettingsForm';

import { TimezoneField } from './TimezoneField';

export function CentreSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, submission } = useCentreSettingsForm();
  const timezone = useController({ control: form.control, name: 'timezone' });

  return (
    <EditorScreen
      title={t('centre.settings.title')}
      submitLabel={t('common.saveChanges')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('centre.settings.name')}
        icon="domain"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <TimezoneField
        value={timezone.field.value}
        error={timezone.fieldState.error?.message}
        onChange={timezone.field.onChange}
      />
      {timezone.fieldState.isDirty && (
        <NoticeBanner tone="warning" message={t('centre.timezone.changeWarning')} />
      )}
      <SectionTitle title={t('centre.settings.bookingTitle')} />
      <FormTextField
        control={form.control}
        name="bookingOpenDays"
        label={t('centre.settings.openDays')}
        unit={t('centre.settings.openDaysUnit')}
        icon="calendar-arrow-right"
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bookingCancelHours')}
      />
      <FormTextField
        control={form.control}
        name="bookingCancelHours"
        label={t('centre.settings.cancelHours')}
        unit={t('centre.settings.cancelHoursUnit')}
        icon="clock-remove-outline"
        inputMode="numeric"
        returnKeyType="done"
      />
      <AppText variant="caption" color="textMuted">
        {t('centre.settings.bookingHint')}
      </AppText>
    </EditorScreen>
  );
}
