import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';

import { MemberPicker } from '../members/MemberPicker';

export function ProgrammeMemberPickerScreen({
  navigation,
  route,
}: ScreenProps<'ProgrammeMemberPicker'>): ReactElement {
  const { t } = useTranslation();
  const { template } = route.params;

  return (
    <MemberPicker
      title={t('programmes.picker.title')}
      subtitle={
        template ? t('programmes.picker.copyOf', { title: template.title }) : t('programmes.new')
      }
      onBack={() => navigation.goBack()}
      onSelectMember={(member) => navigation.replace('ProgrammeEditor', { member, template })}
    />
  );
}
