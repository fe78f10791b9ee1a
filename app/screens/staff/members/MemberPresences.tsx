import type { Presence } from '@varco/domain/access/presence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PresenceListItem } from '@/app/screens/shared/PresenceListItem';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';

interface MemberPresencesProps {
  presences: Presence[];
}

export function MemberPresences({ presences }: MemberPresencesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('members.record.recentPresences')} />
      <ListGroup>
        {presences.map((presence) => (
          <PresenceListItem key={presence.id} presence={presence} />
        ))}
        {presences.length === 0 && (
          <ListItem
            title={t('members.record.noPresencesTitle')}
            subtitle={t('members.record.noPresencesMessage')}
            leading={<IconTile icon="door" tone="neutral" />}
          />
        )}
      </ListGroup>
    </>
  );
}
