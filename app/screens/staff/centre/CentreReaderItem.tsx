import type { Reader } from '@varco/domain/access/reader';
import type { ReaderHealth } from '@varco/domain/access/readerHealth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { READER_KIND_ICONS } from '@/app/screens/shared/readerKindIcons';
import { IconTile } from '@/components/IconTile';
import { ListItem } from '@/components/ListItem';
import { LoadingPlaceholder } from '@/components/LoadingPlaceholder';
import { useFormatter } from '@/hooks/useFormatter';

import { ReaderHealthChip } from './ReaderHealthChip';

interface CentreReaderItemProps {
  reader: Reader;
  health: ReaderHealth | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function CentreReaderItem({
  reader,
  health,
  isLoading,
  onPress,
}: CentreReaderItemProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatter();
  const subtitle = health?.lastPolledAt
    ? t('centre.readers.lastPoll', { time: formatRelativeDateTime(health.lastPolledAt) })
    : t(`centre.readers.kinds.${reader.kind}`);
  const placeholder = isLoading && <LoadingPlaceholder width={96} height={21} />;

  return (
    <ListItem
      title={reader.label}
      subtitle={subtitle}
      leading={<IconTile icon={READER_KIND_ICONS[reader.kind]} />}
      footer={health ? <ReaderHealthChip state={health.state} /> : placeholder}
      hasChevron
      onPress={onPress}
    />
  );
}
