import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  PaginatedList,
  StackScreen,
} from '@components/common';
import { MemberLink } from '@components/member/MemberLink';
import { useBlockMember } from '@hooks/useBlockMember';
import { useBlockedMembers } from '@queries/blocks';

export function BlockedMembersScreen() {
  const { t } = useTranslation('settings');
  const blockedMembers = useBlockedMembers();

  return (
    <StackScreen title={t('blocked.title')}>
      <PaginatedList
        list={blockedMembers}
        renderItem={({ item }) => <BlockedMember member={item} />}
        emptyState={
          <EmptyState
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}

function BlockedMember({ member }) {
  const { t } = useTranslation('profile');
  const { unblockMember } = useBlockMember(member);
  return (
    <Card className="flex-row flex-wrap items-center justify-between gap-2">
      <MemberLink member={member} className="max-w-full" />
      <Button
        variant="tonal"
        isCompact
        label={t('unblock.label')}
        aria-label={t('unblock.accessibleLabel', { nickname: member.nickname })}
        onPress={unblockMember}
      />
    </Card>
  );
}
