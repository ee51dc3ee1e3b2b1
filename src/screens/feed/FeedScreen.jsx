import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TabScreen } from '@components/common';
import { useSearchQuery } from '@hooks/useSearchQuery';
import { FeedFilters } from './FeedFilters';
import { FeedList } from './FeedList';
import { NotificationsButton } from './NotificationsButton';
import { SearchField } from './SearchField';

const DEFAULT_FILTERS = { filter: 'all', subject: null };

export function FeedScreen({ route }) {
  // Asking resets the filters, search and position, so the new question is in view.
  return <Feed key={route.params?.askedQuestionId} />;
}

function Feed() {
  const { t } = useTranslation('feed');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const criteria = { ...filters, searchQuery: useSearchQuery(searchText) };

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  return (
    <TabScreen
      title={t('common:tabs.Feed')}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={t(isSearchOpen ? 'search.close' : 'search.open')}
            onPress={toggleSearch}
          />
          <NotificationsButton />
        </>
      }
    >
      {isSearchOpen && (
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          onClose={toggleSearch}
        />
      )}
      <FeedFilters {...filters} onChange={setFilters} />
      <FeedList
        key={JSON.stringify(criteria)}
        criteria={criteria}
        onSubjectPress={subject => setFilters({ ...filters, subject })}
        onClearFilters={() => setFilters(DEFAULT_FILTERS)}
      />
    </TabScreen>
  );
}
