import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  Card,
  QueryPlaceholder,
  RowGroup,
  StackScreen,
  Text,
} from '@components/common';
import { useMe } from '@queries/me';
import { useTitles } from '@queries/titles';
import { LumenRewards } from './LumenRewards';
import { TitleRow } from './TitleRow';

const TITLE_KINDS = ['growth', 'special'];

export function TitleShopScreen({ navigation }) {
  const { t } = useTranslation('titles');
  const { lumens } = useMe();

  return (
    <StackScreen title={t('shop')}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6 pt-1">
        <Card className="flex-row flex-wrap items-center justify-between">
          <Text variant="title">{t('lumens', { count: lumens })}</Text>
          <Button
            variant="text"
            isCompact
            icon="history"
            label={t('history.open')}
            onPress={() => navigation.navigate('LumenHistory')}
          />
        </Card>
        <TitleCatalog />
        <LumenRewards />
      </ScrollView>
    </StackScreen>
  );
}

function TitleCatalog() {
  const { t } = useTranslation('titles');
  const query = useTitles();

  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  return TITLE_KINDS.map(kind => (
    <RowGroup key={kind} title={t(`kinds.${kind}`)}>
      {query.data
        .filter(title => title.kind === kind)
        .map(title => (
          <TitleRow key={title.id} title={title} />
        ))}
    </RowGroup>
  ));
}
