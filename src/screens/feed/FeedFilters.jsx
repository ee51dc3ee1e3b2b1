import { FEED_FILTERS } from '@lamplike/rules';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill } from '@components/common';
import { SUBJECT_ICONS } from '@constants/subjectIcons';

export function FeedFilters({ filter, subject, onChange }) {
  const { t } = useTranslation('feed');
  return (
    <View
      role="group"
      aria-label={t('filters.label')}
      className="flex-row flex-wrap gap-x-2 px-4 pb-0.5"
    >
      {FEED_FILTERS.map(filterName => (
        <Pill
          key={filterName}
          label={t(`filters.${filterName}`)}
          isSelected={filterName === filter}
          onPress={() => onChange({ filter: filterName, subject })}
        />
      ))}
      {subject && (
        <Pill
          label={t(`subjects:${subject}`)}
          icon={SUBJECT_ICONS[subject]}
          iconColor="action"
          textVariant="smallBold"
          isRemovable
          onPress={() => onChange({ filter, subject: null })}
        />
      )}
    </View>
  );
}
