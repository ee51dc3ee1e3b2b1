import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { EmptyState, QueryPlaceholder, StackScreen } from '@components/common';
import { useBlockMember } from '@hooks/useBlockMember';
import { useIsBlocked } from '@hooks/useIsBlocked';
import { useMe } from '@queries/me';
import { useMemberAnswers, useMemberProfile } from '@queries/members';
import { useMemberQuestions } from '@queries/questions';
import { MemberMenuButton } from './MemberMenuButton';
import { MemberProfile } from './MemberProfile';

export function MemberProfileScreen({ route }) {
  const { memberId } = route.params;
  const { t } = useTranslation('profile');
  const isOwn = useMe().id === memberId;
  const query = useMemberProfile(memberId);
  const answers = useMemberAnswers(memberId);
  const questions = useMemberQuestions(memberId);
  // After a 404 the cache still holds the deleted member's profile.
  const profile = query.error?.code === 'not_found' ? undefined : query.data;
  const isBlocked = useIsBlocked(profile);

  if (!profile) {
    return (
      <StackScreen title={t('member.title')}>
        <ScrollView>
          <QueryPlaceholder query={query} className="px-4" />
        </ScrollView>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('member.title')}
      actions={
        !isOwn && <MemberMenuButton member={profile} isBlocked={isBlocked} />
      }
    >
      {isBlocked ? (
        <BlockedProfile profile={profile} />
      ) : (
        <MemberProfile
          profile={profile}
          answers={answers}
          questions={questions}
        />
      )}
    </StackScreen>
  );
}

function BlockedProfile({ profile }) {
  const { t } = useTranslation('profile');
  const { unblockMember } = useBlockMember(profile);
  return (
    <ScrollView>
      <EmptyState
        icon="account-cancel-outline"
        title={t('block.active', { nickname: profile.nickname })}
        message={t('block.message')}
        action={{
          label: t('unblock.label'),
          variant: 'tonal',
          onPress: unblockMember,
        }}
      />
    </ScrollView>
  );
}
