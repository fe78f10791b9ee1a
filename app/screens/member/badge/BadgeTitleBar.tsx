import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackPressable } from '@/components/FeedbackPressable';
import { MemberPhoto } from '@/components/MemberPhoto';
import { ScreenTitleBar } from '@/components/ScreenTitleBar';
import { useMemberSession } from '@/hooks/useMemberSession';
import { controlSize } from '@/theme';

export function BadgeTitleBar(): ReactElement {
  const { t } = useTranslation();
  const { member, centre } = useMemberSession();
  const navigation = useNavigation();
  const [firstName] = member.name.split(' ');

  return (
    <ScreenTitleBar
      overline={centre.name}
      title={t('badge.greeting', { name: firstName })}
      actions={
        <FeedbackPressable
          aria-label={t('profile.open')}
          onPress={() => navigation.navigate('Home', { screen: 'ProfileSettings' })}
        >
          <MemberPhoto
            name={member.name}
            photoUrl={member.photoUrl}
            size={controlSize.touchTarget}
            tone="accent"
          />
        </FeedbackPressable>
      }
    />
  );
}
