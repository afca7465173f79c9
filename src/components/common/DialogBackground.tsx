import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const DialogCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

interface DialogBackgroundProps {
  children: ReactNode;
}

/** Hides the screens from screen readers while a dialog is open, which Paper's dialog does not. */
export function DialogBackground({ children }: DialogBackgroundProps): ReactElement {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext.Provider value={setDialogCount}>
      <View className="flex-1" collapsable={false} aria-hidden={dialogCount > 0}>
        {children}
      </View>
    </DialogCountContext.Provider>
  );
}

export function useHiddenBackground(isDialogVisible: boolean): void {
  const setDialogCount = useContext(DialogCountContext);
  useEffect(() => {
    if (!isDialogVisible) return undefined;
    setDialogCount((count) => count + 1);
    return () => setDialogCount((count) => count - 1);
  }, [isDialogVisible, setDialogCount]);
}
