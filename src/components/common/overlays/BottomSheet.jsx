import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { Modal } from './Modal';

/** `children` render in a portal, outside the navigation and form contexts. */
export function BottomSheet({ isVisible, title, onDismiss, children }) {
  const { t } = useTranslation();
  const titleRef = useRef(null);
  const insets = useSafeAreaInsets();
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      isVisible={isVisible}
      titleRef={titleRef}
      onDismiss={onDismiss}
      style={styles.wrapper}
      contentContainerStyle={styles.content}
    >
      <View
        role="dialog"
        aria-label={title}
        className="shrink rounded-t-3xl bg-card"
        style={padding}
      >
        <View className="flex-row items-center pl-4 pr-2 pt-2">
          <Text
            ref={titleRef}
            role="heading"
            variant="heading"
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            label={t('close')}
            color="muted"
            onPress={onDismiss}
          />
        </View>
        <ScrollView contentContainerClassName="pb-3">{children}</ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  content: { flexShrink: 1 },
});
