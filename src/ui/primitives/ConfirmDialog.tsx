import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import type { Icon } from '../theme/icons';
import { radius, space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { CentredWords } from './CentredWords';
import { IconTile } from './IconTile';
import { Pair } from './layout';

interface Props {
  icon: Icon;
  tone?: 'error' | 'accent';
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called on either answer. */
  onClose: () => void;
}

/** A question before a step that cannot be undone. It is open for as long as it is rendered. */
export function ConfirmDialog(props: Props): ReactNode {
  const { icon, tone = 'error', title, text, confirmLabel, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { rule } = usePalette();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Portal>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, { borderColor: rule }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size="dialog" />
          <CentredWords title={title} text={text} />
          <Pair>
            <Button
              compact
              kind="outlined"
              label={props.cancelLabel ?? t('common.goBack')}
              onPress={onClose}
            />
            <Button compact tone={tone} label={confirmLabel} onPress={confirm} />
          </Pair>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 340,
    maxHeight: '90%',
    borderWidth: 1,
    borderRadius: radius.dialog,
  },
  content: { gap: space.gutter, padding: space.xl, paddingTop: 0 },
});
