import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={accent.ink}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xxl } });
