import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { Modal as PaperModal, Portal } from 'react-native-paper';
import { BACKDROP_COLOR } from '@constants/theme';
import { useHideBackground } from './ModalBackground';

// Screen readers skip transparent views, and Paper fades in for 220 ms.
const FOCUS_DELAY_MS = 300;
const MODAL_THEME = { colors: { backdrop: BACKDROP_COLOR } };

/**
 * On opening, dismisses the keyboard and moves screen reader focus to `titleRef`.
 * Other props go to Paper's Modal, which calls `onDismiss` for the backdrop,
 * Android's back button and VoiceOver's escape gesture.
 */
export function Modal({ isVisible, titleRef, ...modalProps }) {
  const { t } = useTranslation();
  useHideBackground(isVisible);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    const timer = setTimeout(() => {
      if (titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
      }
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isVisible, titleRef]);

  return (
    <Portal>
      <PaperModal
        visible={isVisible}
        theme={MODAL_THEME}
        overlayAccessibilityLabel={t('dismiss')}
        {...modalProps}
      />
    </Portal>
  );
}
