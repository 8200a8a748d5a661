import { createContext, use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, space } from '../theme/scales';
import { required } from '../hooks/required';

type ShowToast = (text: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return required(use(ToastContext));
}

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [text, setText] = useState<string | null>(null);
  return (
    <ToastContext value={setText}>
      {children}
      {text !== null && (
        <Snackbar
          key={text}
          visible
          duration={3000}
          onDismiss={() => setText(null)}
          wrapperStyle={styles.place}
          style={styles.toast}
        >
          {text}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  place: { bottom: 72, pointerEvents: 'none' },
  toast: { marginHorizontal: space.gutter, borderRadius: radius.control },
});
