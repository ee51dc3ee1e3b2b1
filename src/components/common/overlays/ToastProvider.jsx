import { createContext, useCallback, useContext, useState } from 'react';
import { Toast } from './Toast';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    props => setToast(previous => ({ props, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  const dismissToast = useCallback(() => setToast(null), []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Toast key={toast.key} {...toast.props} onDismiss={dismissToast} />
      )}
    </ToastContext>
  );
}

/** Returns `showToast({ message, tone, action: { label, onPress } })`. */
export function useToast() {
  return useContext(ToastContext);
}
