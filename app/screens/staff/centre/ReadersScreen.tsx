import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListGroupCell } from '@/components/ListGroupCell';
import { ListScreen } from '@/components/ListScreen';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useReaderHealth } from '@/hooks/centre/useReaderHealth';
import { useSession } from '@/hooks/useSession';

import { CentreReaderItem } from './CentreReaderItem';

export function ReadersScreen({ navigation }: ScreenProps<'Readers'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { getHealth, isLoading, error, retryQuery } = useReaderHealth();
  const readers = [...useSession().readers].sort((first, second) =>
    first.label.localeCompare(second.label, i18n.language),
  );
  const addAction = {
    icon: 'plus',
    label: t('centre.readers.add'),
    onPress: () => navigation.navigate('ReaderEditor', {}),
  } as const;

  return (
    <ListScreen
      header={
        <>
          <ScreenTitleBar
            title={t('centre.readers.title')}
            onBack={() => navigation.goBack()}
            actions={readers.length > 0 && <IconButton variant="primary" {...addAction} />}
          />
          <QueryErrorBanner error={error} onRetry={retryQuery} />
        </>
      }
      data={readers}
      renderItem={({ item: reader, index }) => (
        <ListGroupCell index={index} rowCount={readers.length}>
          <CentreReaderItem
            reader={reader}
            health={getHealth(reader.id)}
            isLoading={isLoading}
            onPress={() => navigation.navigate('ReaderDetail', { reader })}
          />
        </ListGroupCell>
      )}
      ListEmptyComponent={
        <EmptyView
          icon="access-point"
          title={t('centre.readers.emptyTitle')}
          message={t('centre.readers.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}
