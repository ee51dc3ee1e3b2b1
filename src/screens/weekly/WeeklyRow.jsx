import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Avatar, Icon, Text } from '@components/common';

const ICON_PROPS_BY_SECTION = {
  litTheMost: { name: 'lamp-lit', color: 'lamp' },
  reliableGuides: { name: 'lighthouse-on', color: 'action' },
};

/** The consecutive rows of a section join into one card. */
export function WeeklyRow({ row }) {
  const { section, members, isFirst, isLast } = row;
  return (
    <View
      className={clsx(
        'border-x border-line bg-card px-4',
        isFirst && 'rounded-t-2xl border-t pt-4',
        isLast ? 'mb-2.5 rounded-b-2xl border-b pb-4' : 'pb-2',
      )}
    >
      {isFirst && (
        <SectionHeader section={section} isEmpty={members.length === 0} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {members.map(member => (
          <MemberChip key={member.id} member={member} />
        ))}
      </View>
    </View>
  );
}

function SectionHeader({ section, isEmpty }) {
  const { t } = useTranslation('weekly');
  return (
    <View className="gap-1.5 pb-3">
      <View className="flex-row items-center gap-2">
        <Icon size={26} {...ICON_PROPS_BY_SECTION[section]} />
        <Text role="heading" variant="title" className="flex-1">
          {t(`${section}.title`)}
        </Text>
      </View>
      <Text variant="small" color="muted">
        {t(isEmpty ? 'emptySection' : `${section}.description`)}
      </Text>
    </View>
  );
}

function MemberChip({ member }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="link"
      aria-label={member.nickname}
      onPress={() =>
        navigation.navigate('MemberProfile', { memberId: member.id })
      }
      className="min-h-11 max-w-full flex-row items-center gap-2 rounded-full border border-line pl-1 pr-3.5 active:opacity-70"
    >
      <Avatar member={member} />
      <Text variant="small" className="shrink">
        {member.nickname}
      </Text>
    </Pressable>
  );
}
