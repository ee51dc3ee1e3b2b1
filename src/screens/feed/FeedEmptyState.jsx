import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@components/common';
import { useMe } from '@queries/me';

const EMPTY_STATES = {
  all: { icon: 'forum-outline', actionName: 'ask' },
  unanswered: { icon: 'lamp-lit', actionName: 'showAll' },
  subjects: { icon: 'shape-outline', actionName: 'ask' },
  noInterests: { icon: 'shape-outline', actionName: 'chooseSubjects' },
  subject: { icon: 'filter-outline', actionName: 'showAll' },
  search: { icon: 'magnify', actionName: 'ask' },
  filteredSearch: { icon: 'magnify', actionName: 'searchAll' },
};

export function FeedEmptyState({ criteria, onClearFilters }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();
  const { interests } = useMe();
  const stateName = getEmptyStateName(criteria, interests);
  const { icon, actionName } = EMPTY_STATES[stateName];
  const actionHandlers = {
    ask: () =>
      navigation.navigate('Ask', { suggestedTitle: criteria.searchQuery }),
    chooseSubjects: () => navigation.navigate('EditProfile'),
    showAll: onClearFilters,
    searchAll: onClearFilters,
  };

  return (
    <EmptyState
      icon={icon}
      title={t(`empty.${stateName}.title`, {
        searchQuery: criteria.searchQuery,
        subject: criteria.subject && t(`subjects:${criteria.subject}`),
      })}
      message={t(`empty.${stateName}.message`)}
      action={{
        label: t(`actions.${actionName}`),
        onPress: actionHandlers[actionName],
      }}
    />
  );
}

function getEmptyStateName({ filter, subject, searchQuery }, interests) {
  if (searchQuery) {
    return filter === 'all' && !subject ? 'search' : 'filteredSearch';
  }
  if (filter === 'subjects' && interests.length === 0) {
    return 'noInterests';
  }
  return subject ? 'subject' : filter;
}
