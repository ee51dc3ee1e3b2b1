import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Card, Text } from '@components/common';
import { LampCollection } from './LampCollection';

/** A member's name, lamps and counts. Only one's own profile shows lumens. */
export function ProfileSummary({ profile, isOwn = false }) {
  const { t } = useTranslation('profile');
  const { nickname, title, isGuide } = profile;

  return (
    <>
      <View className="flex-row items-center gap-3.5 pb-1">
        <Avatar member={profile} size="large" />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="title">
            {nickname}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Badge label={t(`titles:names.${title.id}`, title.name)} />
            {isGuide && <Badge tone="lamp" label={t('thread:member.guide')} />}
          </View>
        </View>
      </View>
      <LampCollection profile={profile} isOwn={isOwn} />
      <Card className="flex-row flex-wrap justify-around gap-3">
        <Count unit="questions" count={profile.questionCount} />
        <Count unit="answers" count={profile.answerCount} />
        {isOwn && <Count unit="lumens" count={profile.lumens} />}
      </Card>
    </>
  );
}

function Count({ unit, count }) {
  const { t, i18n } = useTranslation('profile');
  const formattedCount = count.toLocaleString(i18n.language);
  const unitLabel = t(`units.${unit}`, { count });

  return (
    <View
      accessible
      role="group"
      aria-label={`${formattedCount} ${unitLabel}`}
      className="min-w-16 items-center"
    >
      <Text variant="title">{formattedCount}</Text>
      <Text variant="caption" color="muted">
        {unitLabel}
      </Text>
    </View>
  );
}
