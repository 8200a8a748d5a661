import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { InputBar } from '../../primitives/InputBar';
import { LATIN_KEYBOARD } from '../../primitives/TextField';
import { ScanBarcode } from '../../theme/icons';

interface Props {
  active: boolean;
  onCode: (code: string) => void;
}

/** Takes what a Bluetooth scanner types. It holds the focus, and calls up no keyboard. */
export function ScannerInput({ active, onCode }: Props): ReactNode {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  // Not state: a scanner types faster than React could hand the text back to the field.
  const typed = useRef('');

  useEffect(() => {
    if (active) input.current?.focus();
    else input.current?.blur();
  }, [active]);

  /** A scanner ends with Enter, which submits, or Tab, which is typed or moves the focus away. */
  function finish(): void {
    const code = typed.current;
    typed.current = '';
    input.current?.clear();
    if (code.trim() === '') return;
    input.current?.focus();
    onCode(code);
  }

  return (
    <InputBar
      ref={input}
      icon={ScanBarcode}
      label={t('scan.hardware')}
      keyboardType={LATIN_KEYBOARD}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onChangeText={(text) => {
        typed.current = text;
        if (/[\t\r\n]$/.test(text)) finish();
      }}
      onSubmitEditing={finish}
      onBlur={finish}
    />
  );
}
