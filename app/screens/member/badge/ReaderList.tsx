import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import type { DetectedReader } from '@/hooks/badge/useDetectedReaders';

import { ReaderListItem } from './ReaderListItem';

interface ReaderListProps {
  detectedReaders: DetectedReader[];
  sendingPeripheralId: string | undefined;
  onSelect: (peripheralId: string) => void;
}

export function ReaderList({
  detectedReaders,
  sendingPeripheralId,
  onSelect,
}: ReaderListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('badge.readers.title')} />
      <ListGroup>
        {detectedReaders.length === 0 && (
          <ListItem
            leading={<IconTile icon="access-point" tone="neutral" />}
            title={t('badge.readers.searching')}
            subtitle={t('badge.readers.searchingHint')}
          />
        )}
        {detectedReaders.map((detectedReader) => (
          <ReaderListItem
            key={detectedReader.peripheralId}
            detectedReader={detectedReader}
            isSending={detectedReader.peripheralId === sendingPeripheralId}
            onPress={() => onSelect(detectedReader.peripheralId)}
          />
        ))}
      </ListGroup>
    </>
  );
}
