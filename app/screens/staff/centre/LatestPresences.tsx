import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryErrorBanner } from '@/app/screens/shared/QueryErrorBanner';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { ListPlaceholder } from '@/components/ListPlaceholder';
import { SectionTitle } from '@/components/SectionTitle';
import { useTodayPresences } from '@/hooks/centre/useTodayPresences';

import { CentrePresenceItem } from './CentrePresenceItem';

const ROW_COUNT = 3;

export function LatestPresences(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows, isEmpty, isLoading, error, retryQuery } = useTodayPresences(ROW_COUNT);
  const hasRows = rows.length > 0;
  const seeAllLink = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('TodayPresences'),
  };

  return (
    <>
      <SectionTitle title={t('centre.presences.title')} action={hasRows ? seeAllLink : undefined} />
      <QueryErrorBanner error={error} onRetry={retryQuery} />
      {isLoading && !hasRows && <ListPlaceholder rowCount={ROW_COUNT} leadingShape="circle" />}
      {isEmpty && (
        <ListGroup>
          <ListItem
            title={t('centre.presences.emptyTitle')}
            subtitle={t('centre.presences.emptyMessage')}
            leading={<IconTile icon="door" tone="neutral" />}
          />
        </ListGroup>
      )}
      {hasRows && (
        <ListGroup>
          {rows.map((row) => (
            <CentrePresenceItem key={row.presence.id} {...row} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
