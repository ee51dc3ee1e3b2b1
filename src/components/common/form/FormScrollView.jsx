import { clsx } from 'clsx';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

// Leaves room below the caret for the field's error or hint.
const KEYBOARD_OFFSET = 72;

/** Scrolls the focused field above the keyboard. `className` styles the content. */
export function FormScrollView({ className, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View className={clsx('grow gap-4 px-4 pb-4 pt-2', className)}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
