import { CameraView, PermissionStatus, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CameraProps } from './views';

const barcodeTypes: BarcodeType[] = ['datamatrix', 'code128', 'qr', 'ean13', 'upc_a', 'itf14'];

/** About twofold. Some iPhones cannot focus closely enough on a small code without it. */
const ZOOM = Platform.OS === 'ios' ? 0.15 : 0;

export function PhoneCamera({ torch, onCode, onTrouble }: CameraProps): ReactNode {
  const [permission] = useCameraPermissions({ request: true });
  const status = permission?.status;

  useEffect(() => {
    if (status === PermissionStatus.DENIED) onTrouble('denied');
  }, [status, onTrouble]);

  if (status !== PermissionStatus.GRANTED) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      zoom={ZOOM}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes }}
      // Android's `data` can lose the separator after the lot. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={() => onTrouble('broken')}
    />
  );
}
