import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useReaderDeletion } from '@/hooks/centre/useReaderDeletion';
import { useReaderHealth } from '@/hooks/centre/useReaderHealth';
import { useTokenRotation } from '@/hooks/centre/useTokenRotation';
import { useSession } from '@/hooks/useSession';
import { cornerRadius } from '@/theme';

import { ReaderConfigurationCard } from './ReaderConfigurationCard';
import { ReaderHealthCard } from './ReaderHealthCard';
import { ReaderSummary } from './ReaderSummary';

const HEALTH_PLACEHOLDER_HEIGHT = 192;

export function ReaderDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'ReaderDetail'>): ReactElement {
  const { t } = useTranslation();
  const reader = useSession().readers.find(({ id }) => id === params.reader.id) ?? params.reader;
  const { getHealth, isLoading, error, retryQuery } = useReaderHealth();
  const { configuration, isPending, issueToken, clearToken } = useTokenRotation(reader);
  const deletion = useReaderDeletion(reader);
  const health = getHealth(reader.id);

  const menuActions: MenuAction[] = [
    {
      label: t('centre.readerEditor.editTitle'),
      icon: 'pencil-outline',
      onSelect: () => navigation.navigate('ReaderEditor', { reader }),
    },
    {
      label: t('centre.readerDeletion.action'),
      icon: 'trash-can-outline',
      tone: 'danger',
      onSelect: deletion.runAction,
    },
  ];

  return (
    <ScrollScreen
      header={
        <>
          <ScreenTitleBar
            title={t('centre.readers.detailTitle')}
            onBack={() => navigation.goBack()}
            actions={
              !configuration && (
                <ActionMenu
                  label={t('centre.readers.actions')}
                  title={reader.label}
                  actions={menuActions}
                  isPending={deletion.isPending}
                />
              )
            }
          />
          <QueryErrorBanner error={error} onRetry={retryQuery} />
        </>
      }
    >
      {configuration ? (
        <ReaderConfigurationCard
          readerLabel={reader.label}
          configuration={configuration}
          onDone={clearToken}
        />
      ) : (
        <>
          <ReaderSummary reader={reader} />
          {isLoading && (
            <LoadingPlaceholder
              height={HEALTH_PLACEHOLDER_HEIGHT}
              borderRadius={cornerRadius.card}
            />
          )}
          {health && (
            <ReaderHealthCard
              health={health}
              isIssuingToken={isPending}
              onIssueToken={issueToken}
            />
          )}
        </>
      )}
    </ScrollScreen>
  );
}
