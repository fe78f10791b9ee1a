import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProgrammeRow } from '@/api/programmes';
import { ListItem } from '@/components/ListItem';
import { MemberPhoto } from '@/components/MemberPhoto';
import { useProgrammeSummary } from '@/hooks/programmes/useProgrammeSummary';

export function ProgrammeListItem({ programme, member }: ProgrammeRow): ReactElement {
  const navigation = useNavigation();
  const summary = useProgrammeSummary(programme);

  return (
    <ListItem
      title={member.name}
      subtitle={`${programme.title}\n${summary}`}
      leading={<MemberPhoto name={member.name} photoUrl={member.photoUrl} />}
      hasChevron
      onPress={() => navigation.navigate('ProgrammeEditor', { member, programme })}
    />
  );
}
