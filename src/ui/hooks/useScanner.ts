import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { readBarcode, type BarcodeCause, type BarcodeReading } from '../../domain/barcode';
import { useApp } from './useApp';
import { useToday } from './useClinic';

/** A carton often has a plain retail code beside the full one. The camera gets a moment for both. */
const WAIT_FOR_FULLER_CODE_MS = 600;

type Scan = Extract<BarcodeReading, { ok: true }>;

interface Scanner {
  /** Why the last code was of no use. Scanning goes on. */
  hint: BarcodeCause | null;
  onCode: (code: string, source: 'camera' | 'keyboard') => void;
}

/** Turns a stream of codes into one scan for each time the screen comes into view. */
export function useScanner(onScan: (scan: Scan) => void): Scanner {
  const { phone, report } = useApp();
  const today = useToday();
  const [hint, setHint] = useState<BarcodeCause | null>(null);
  const armed = useRef(false);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useFocusEffect(
    useCallback(() => {
      armed.current = true;
      return () => {
        armed.current = false;
        clearTimeout(waiting.current);
        waiting.current = undefined;
      };
    }, []),
  );

  function take(scan: Scan): void {
    if (!armed.current) return;
    armed.current = false;
    setHint(null);
    phone.vibrate('success').catch(report);
    onScan(scan);
  }

  return {
    hint,
    onCode(code, source) {
      if (!armed.current) return;
      const reading = readBarcode(code, today);
      if (!reading.ok) setHint(reading.cause);
      else if (source === 'keyboard' || (reading.lot && reading.expiry)) take(reading);
      else waiting.current ??= setTimeout(() => take(reading), WAIT_FOR_FULLER_CODE_MS);
    },
  };
}
