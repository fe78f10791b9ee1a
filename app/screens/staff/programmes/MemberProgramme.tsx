import { useNavigation } from '@react-navigation/native';
import type { Member } from '@varco/domain/accounts/member';
import type { Programme } from '@varco/domain/training/programme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgrammeRow } from '@/api/programmes';
import { ActionItem } from '@/components/ActionItem';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { useProgrammeSummary } from '@/hooks/programmes/useProgrammeSummary';

interface MemberProgrammeProps {
  member: Member;
  programme: Programme | null;
}

function ActiveProgrammeItem({ member, programme }: ProgrammeRow): ReactElement {
  const navigation = useNavigation();
  const summary = useProgrammeSummary(programme);

  return (
    <ActionItem
      title={programme.title}
      subtitle={summary}
      icon="dumbbell"
      tone="accent"
      onPress={() => navigation.navigate('ProgrammeEditor', { member, programme })}
    />
  );
}

/** The Programme section of a member's record. */
export function MemberProgramme({ member, programme }: MemberProgrammeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle
        title={t('programmes.record.title')}
        action={{
          label: t('programmes.record.assign'),
          onPress: () => navigation.navigate('ProgrammeEditor', { member }),
        }}
      />
      <ListGroup>
        {programme ? (
          <ActiveProgrammeItem member={member} programme={programme} />
        ) : (
          <ListItem
            title={t('programmes.record.emptyTitle')}
            subtitle={t('programmes.record.emptyMessage')}
            leading={<IconTile icon="dumbbell" tone="neutral" />}
          />
        )}
      </ListGroup>
    </>
  );
}
