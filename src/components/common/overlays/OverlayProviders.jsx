import { PaperProvider } from 'react-native-paper';
import { PAPER_THEMES } from '@constants/libraryThemes';
import { useThemeName } from '@hooks/useThemeColors';
import { ActionMenuProvider } from './ActionMenuProvider';
import { ConfirmProvider } from './ConfirmProvider';
import { ModalBackground } from './ModalBackground';
import { ToastProvider } from './ToastProvider';

/** ToastProvider is outermost so that toasts draw above Paper's portals. */
export function OverlayProviders({ children }) {
  const themeName = useThemeName();
  return (
    <ToastProvider>
      <PaperProvider theme={PAPER_THEMES[themeName]}>
        <ModalBackground>
          <ConfirmProvider>
            <ActionMenuProvider>{children}</ActionMenuProvider>
          </ConfirmProvider>
        </ModalBackground>
      </PaperProvider>
    </ToastProvider>
  );
}
