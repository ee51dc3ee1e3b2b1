import { createContext, useCallback, useContext, useState } from 'react';
import { Row } from '../layout/Row';
import { BottomSheet } from './BottomSheet';

const ActionMenuContext = createContext(null);

export function ActionMenuProvider({ children }) {
  const [menu, setMenu] = useState({ isVisible: false, actions: [] });

  const showActionMenu = useCallback(({ title, actions }) => {
    setMenu({ isVisible: true, title, actions });
  }, []);

  function closeMenu(selectedAction) {
    // The rows stay mounted, and tappable, while the sheet fades out.
    if (menu.isVisible) {
      setMenu({ ...menu, isVisible: false });
      selectedAction?.onPress();
    }
  }

  return (
    <ActionMenuContext value={showActionMenu}>
      {children}
      <BottomSheet
        isVisible={menu.isVisible}
        title={menu.title}
        onDismiss={() => closeMenu()}
      >
        {menu.actions.map(action => (
          <Row
            key={action.label}
            accessory={null}
            {...action}
            onPress={() => closeMenu(action)}
          />
        ))}
      </BottomSheet>
    </ActionMenuContext>
  );
}

/** Returns `showActionMenu({ title, actions })`. Each action holds Row props. */
export function useActionMenu() {
  return useContext(ActionMenuContext);
}
