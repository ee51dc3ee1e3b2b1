import { createContext, useCallback, useContext, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

const ConfirmContext = createContext(null);

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback(dialogProps => {
    // A new key mounts a new portal, above any sheet that is already open.
    return new Promise(resolve =>
      setRequest(previous => ({
        key: (previous?.key ?? 0) + 1,
        isVisible: true,
        dialogProps,
        resolve,
      })),
    );
  }, []);

  function closeDialog(isConfirmed) {
    setRequest({ ...request, isVisible: false });
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <ConfirmDialog
          key={request.key}
          {...request.dialogProps}
          isVisible={request.isVisible}
          onClose={closeDialog}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns `requestConfirmation(dialogProps)`, which resolves to a boolean. */
export function useConfirm() {
  return useContext(ConfirmContext);
}
