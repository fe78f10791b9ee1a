import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBanner } from '@/components/NoticeBanner';
import { useCorruptData, type LocalDataKind } from '@/hooks/useCorruptData';
import { useErrorToast } from '@/hooks/useErrorToast';

interface CorruptDataBannerProps {
  dataKind: LocalDataKind;
}

/** Reports unreadable data of which the server has no copy. Closing it discards that data. */
export function CorruptDataBanner({ dataKind }: CorruptDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const { isCorrupt, discardData } = useCorruptData()[dataKind];
  if (!isCorrupt) return null;

  return (
    <NoticeBanner
      tone="warning"
      message={t(`corruptData.${dataKind}`)}
      onDismiss={() => void discardData().catch(showErrorToast)}
    />
  );
}
