import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { X } from '../theme/icons';
import { radius, space } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './IconButton';
import { Fill, Row } from './layout';
import { useCountAsOpenSheet } from './SheetHost';
import { Text } from './Text';

const TALL = ['92%'];

interface Props {
  title: string;
  onClose: () => void;
  /** For content that changes its length, such as search results. */
  tall?: boolean;
  /** While it holds typed text, only its own button closes it. */
  pinned?: boolean;
  children: ReactNode;
}

/** A sheet from below. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, pinned, children }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useBackButton(() => pinned || onClose());
  useCountAsOpenSheet();

  return (
    <Portal>
      <KeyboardAvoidingView aria-modal behavior="padding" style={styles.screen}>
        <Fill>
          <BottomSheet
            accessible={false}
            onClose={onClose}
            enablePanDownToClose={!pinned}
            enableContentPanningGesture={Boolean(tall)}
            enableDynamicSizing={!tall}
            snapPoints={tall ? TALL : undefined}
            topInset={insets.top}
            backdropComponent={pinned ? PinnedScrim : Scrim}
            backgroundStyle={[styles.sheet, { backgroundColor: palette.card }]}
            handleIndicatorStyle={[styles.handle, { backgroundColor: palette.fieldOutline }]}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.xl }]}
            >
              <Row>
                <Fill>
                  <Text role="heading" kind="name">
                    {title}
                  </Text>
                </Fill>
                <IconButton bare icon={X} label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </Fill>
      </KeyboardAvoidingView>
    </Portal>
  );
}

function Scrim(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}

function PinnedScrim(props: BottomSheetBackdropProps): ReactNode {
  return <Scrim {...props} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sheet: { borderRadius: radius.sheet },
  handle: { width: 40 },
  content: { gap: space.m, paddingHorizontal: space.gutter },
});
