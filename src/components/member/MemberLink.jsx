import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar, Badge, Text } from '@components/common';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { getMemberName } from '@utils/getMemberName';

/**
 * A member's avatar, name, badges and title. Opens the profile, unless the
 * member has left. `detail` is inline text that follows the title.
 */
export function MemberLink({ member, isAsker = false, detail, className }) {
  const { t } = useTranslation('thread');
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { id: memberId, title, isGuide } = member;

  return (
    <Pressable
      role={memberId ? 'link' : undefined}
      disabled={!memberId}
      onPress={() => navigation.navigate('MemberProfile', { memberId })}
      className={clsx(
        'min-h-11 flex-row items-center gap-2.5 active:opacity-70',
        className,
      )}
    >
      {!isNarrow && <Avatar member={member} />}
      <View className="shrink">
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Text
            variant="bodyBold"
            color={memberId ? 'ink' : 'muted'}
            className="max-w-full"
          >
            {getMemberName(member, t)}
          </Text>
          {isAsker && <Badge label={t('member.asker')} />}
          {isGuide && <Badge label={t('member.guide')} tone="lamp" />}
        </View>
        {(title || detail) && (
          <Text variant="caption" color="muted">
            {title && t(`titles:names.${title.id}`, title.name)}
            {title && detail && ' · '}
            {detail}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
