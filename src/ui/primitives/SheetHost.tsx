import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { required } from '../hooks/required';

const OpenSheets = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Where sheets and dialogs are drawn. While a sheet is open, screen readers skip what is under it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(0);
  return (
    <OpenSheets value={setOpen}>
      <Portal.Host>
        <View aria-hidden={open > 0} collapsable={false} style={styles.under}>
          {children}
        </View>
      </Portal.Host>
    </OpenSheets>
  );
}

export function useCountAsOpenSheet(): void {
  const setOpen = required(use(OpenSheets));
  useEffect(() => {
    setOpen((open) => open + 1);
    return () => setOpen((open) => open - 1);
  }, [setOpen]);
}

const styles = StyleSheet.create({ under: { flex: 1 } });
