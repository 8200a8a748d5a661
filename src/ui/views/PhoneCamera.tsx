import { CameraView, PermissionStatus, useCameraPermissions, type BarcodeType } from 'expo-camera';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from './views';

const barcodeTypes: BarcodeType[] = ['datamatrix', 'code128', 'qr', 'ean13', 'upc_a', 'itf14'];

export function PhoneCamera({ torch, onCode, onTrouble }: CameraProps): ReactNode {
  const [permission, requestPermission] = useCameraPermissions();
  const status = permission?.status;

  useEffect(() => {
    if (status === PermissionStatus.DENIED) onTrouble('denied');
    if (status === PermissionStatus.UNDETERMINED)
      requestPermission().catch(() => onTrouble('broken'));
  }, [status, requestPermission, onTrouble]);

  if (status !== PermissionStatus.GRANTED) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes }}
      // Android's `data` can lose the separator after the lot. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={() => onTrouble('broken')}
    />
  );
}
