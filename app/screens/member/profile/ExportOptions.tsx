import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionItem } from '@/components/ActionItem';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/ListGroup';
import { NoticeBanner } from '@/components/NoticeBanner';
import { useDataExport } from '@/hooks/profile/useDataExport';

const EXPORT_OPTIONS = [
  { type: 'diaryEntries', icon: 'dumbbell', tone: 'accent' },
  { type: 'measurements', icon: 'scale-bathroom', tone: 'info' },
  { type: 'presences', icon: 'door-open', tone: 'success' },
] as const;

export function ExportOptions(): ReactElement {
  const { t } = useTranslation();
  const { exportRecords, loadingType, notice } = useDataExport();

  return (
    <>
      <AppText color="textSecondary">{t('profile.export.message')}</AppText>
      {notice && <NoticeBanner {...notice} />}
      <ListGroup>
        {EXPORT_OPTIONS.map(({ type, icon, tone }) => (
          <ActionItem
            key={type}
            title={t(`profile.export.${type}.title`)}
            subtitle={t(`profile.export.${type}.subtitle`)}
            icon={icon}
            tone={tone}
            isLoading={type === loadingType}
            onPress={() => exportRecords(type)}
          />
        ))}
      </ListGroup>
    </>
  );
}
