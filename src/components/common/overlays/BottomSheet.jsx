import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

/** `children` render in a portal, outside the navigation and form contexts. */
export function BottomSheet({ isVisible, title, onDismiss, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('dismiss')}
        style={styles.wrapper}
        contentContainerStyle={styles.content}
      >
        <View
          role="dialog"
          aria-label={title}
          className="shrink rounded-t-3xl bg-card"
          style={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
        >
          <View className="flex-row items-center pl-4 pr-2 pt-2">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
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
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="pb-3"
          >
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  content: { flexShrink: 1 },
});
