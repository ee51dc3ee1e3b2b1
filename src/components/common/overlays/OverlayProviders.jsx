import { PaperProvider } from 'react-native-paper';
import { ActionMenuProvider } from './ActionMenuProvider';
import { ConfirmProvider } from './ConfirmProvider';
import { ModalBackground } from './ModalBackground';
import { ToastProvider } from './ToastProvider';

/** ToastProvider is outermost so that toasts draw above Paper's portals. */
export function OverlayProviders({ children }) {
  return (
    <ToastProvider>
      <PaperProvider>
        <ModalBackground>
          <ConfirmProvider>
            <ActionMenuProvider>{children}</ActionMenuProvider>
          </ConfirmProvider>
        </ModalBackground>
      </PaperProvider>
    </ToastProvider>
  );
}
