import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { HeaderBar } from './HeaderBar';

/** `isModal` replaces the back arrow with a close chevron. */
export function StackHeader({ title, actions, isModal = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();

  return (
    <HeaderBar
      actions={actions}
      className={clsx(
        'py-1 pl-1.5 pr-3',
        isNarrow ? 'min-h-[72px]' : 'min-h-14',
      )}
    >
      <IconButton
        icon={isModal ? 'chevron-down' : 'arrow-left'}
        label={t(isModal ? 'close' : 'back')}
        onPress={() => navigation.goBack()}
      />
      <View className={clsx('grow', isNarrow ? 'basis-28' : 'basis-20')}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={isNarrow ? 2 : 1}
          >
            {title}
          </Text>
        )}
      </View>
    </HeaderBar>
  );
}
