import { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

const SetModalCountContext = createContext(null);

/**
 * Hides `children` from screen readers while a modal is open. Paper's Modal sets
 * only `accessibilityViewIsModal`, which Android ignores.
 */
export function ModalBackground({ children }) {
  const [modalCount, setModalCount] = useState(0);

  // A collapsable View would reparent the screens on each change of `aria-hidden`.
  return (
    <SetModalCountContext value={setModalCount}>
      <View aria-hidden={modalCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
    </SetModalCountContext>
  );
}

export function useHideBackground(isModalVisible) {
  const setModalCount = useContext(SetModalCountContext);

  useEffect(() => {
    if (!isModalVisible) {
      return undefined;
    }
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, [isModalVisible, setModalCount]);
}
