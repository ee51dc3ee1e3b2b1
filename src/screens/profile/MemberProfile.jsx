import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, PaginatedList, Pill, Text } from '@components/common';
import { renderAnswer, renderQuestion } from './postRenderers';
import { ProfileSummary } from './ProfileSummary';

/** A public profile, followed by the member's answers or questions. */
export function MemberProfile({ profile, answers, questions }) {
  const { t } = useTranslation('profile');
  const [selectedTab, setSelectedTab] = useState('answers');
  const listPropsByTab = {
    answers: { list: answers, renderItem: renderAnswer },
    questions: { list: questions, renderItem: renderQuestion },
  };

  return (
    <PaginatedList
      {...listPropsByTab[selectedTab]}
      ListHeaderComponent={
        <View className="gap-2.5 pb-1.5">
          <ProfileSummary profile={profile} />
          <TitleBadges titles={profile.titles} />
          <View className="flex-row flex-wrap gap-x-2">
            {Object.keys(listPropsByTab).map(tab => (
              <Pill
                key={tab}
                label={t(`member.${tab}.label`)}
                isSelected={tab === selectedTab}
                onPress={() => setSelectedTab(tab)}
              />
            ))}
          </View>
        </View>
      }
      emptyState={
        <Text color="muted" className="py-10 text-center">
          {t(`member.${selectedTab}.empty`, { nickname: profile.nickname })}
        </Text>
      }
    />
  );
}

function TitleBadges({ titles }) {
  const { t } = useTranslation('titles');
  return (
    <Card className="gap-2">
      <Text role="heading" variant="bodyBold">
        {t('collection')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {titles.map(({ id, name }) => (
          <Badge key={id} label={t(`names.${id}`, name)} />
        ))}
      </View>
    </Card>
  );
}
