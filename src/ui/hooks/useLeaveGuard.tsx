import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useNavigation } from '../navigation/useNavigation';
import { ConfirmDialog } from '../primitives/ConfirmDialog';
import { Trash } from '../theme/icons';

interface LeaveGuard {
  /** The question, while it is being asked. The screen renders it. */
  dialog: ReactNode;
  /** Call once the form is saved, before leaving it. */
  release: () => void;
}

/** Asks before an edited form is left, by whichever way. */
export function useLeaveGuard(edited: boolean): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(edited, ({ data }) => {
    Keyboard.dismiss();
    if (released.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    release() {
      released.current = true;
    },
    dialog: held && (
      <ConfirmDialog
        icon={Trash}
        title={t('leave.title')}
        text={t('leave.text')}
        cancelLabel={t('leave.stay')}
        confirmLabel={t('common.discard')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
