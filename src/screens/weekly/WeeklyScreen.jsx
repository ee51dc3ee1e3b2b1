import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  QueryPlaceholder,
  TabScreen,
  Text,
} from '@components/common';
import { usePullToRefresh } from '@hooks/usePullToRefresh';
import { useMe } from '@queries/me';
import { useWeekly } from '@queries/weekly';
import { formatWeek } from './formatWeek';
import { WeeklyRow } from './WeeklyRow';
import { buildWeeklyRows } from './weeklyRows';

export function WeeklyScreen() {
  const { t } = useTranslation('weekly');
  const me = useMe();
  const query = useWeekly({ isSubscribed: useIsFocused() });
  const weekly = query.data;
  const rows = useMemo(() => (weekly ? buildWeeklyRows(weekly) : []), [weekly]);
  const refreshProps = usePullToRefresh(() =>
    query.refetch({ throwOnError: true }),
  );

  return (
    <TabScreen
      title={t('common:tabs.Weekly')}
      actions={
        weekly && (
          <Text variant="caption" color="muted" className="shrink text-right">
            {formatWeek(weekly, me)}
          </Text>
        )
      }
    >
      <FlashList
        testID="weekly-list"
        data={rows}
        keyExtractor={row => row.key}
        renderItem={renderRow}
        ListEmptyComponent={
          weekly ? <EmptyWeek /> : <QueryPlaceholder query={query} />
        }
        ListFooterComponent={
          rows.length > 0 && (
            <Text variant="caption" color="muted" className="text-center">
              {t('footer')}
            </Text>
          )
        }
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
    </TabScreen>
  );
}

function renderRow({ item }) {
  return <WeeklyRow row={item} />;
}

function EmptyWeek() {
  const { t } = useTranslation('weekly');
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('empty.title')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Feed'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 },
});
