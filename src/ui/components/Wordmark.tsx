import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Text } from '../primitives/Text';
import { space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';

/** The mark, a vial with a tick, over the name. */
export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const { accent, page } = usePalette();
  return (
    <View style={styles.wordmark}>
      <Svg aria-hidden width={76} height={76} viewBox="0 0 64 64">
        <Rect x={20} y={3} width={24} height={9} rx={3} fill={accent.ink} />
        <Path
          d="M24 15h16v2c0 4 9 4 9 12v24a8 8 0 0 1-8 8H23a8 8 0 0 1-8-8V29c0-8 9-8 9-12z"
          fill={accent.ink}
        />
        <Path
          d="M23.5 41l6 6 11.5-13"
          fill="none"
          stroke={page}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text role="heading" kind="wordmark" allowFontScaling={false}>
        {t('app.name')}
      </Text>
      <Text tone="neutral" centred>
        {t('app.promise')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: space.xs, paddingBottom: space.s },
});
