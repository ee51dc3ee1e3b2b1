import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { Modal } from './Modal';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onClose,
}) {
  const { t } = useTranslation();
  const titleRef = useRef(null);

  return (
    <Modal
      isVisible={isVisible}
      titleRef={titleRef}
      onDismiss={() => onClose(false)}
      contentContainerStyle={styles.content}
    >
      <View
        role="alertdialog"
        aria-label={title}
        className="shrink gap-5 rounded-3xl bg-card p-5"
      >
        <ScrollView contentContainerClassName="gap-2">
          <Text ref={titleRef} role="heading" variant="title">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="tonal"
            label={cancelLabel ?? t('cancel')}
            className="grow"
            onPress={() => onClose(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            className="grow"
            onPress={() => onClose(true)}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, margin: 24, borderRadius: 24 },
});
