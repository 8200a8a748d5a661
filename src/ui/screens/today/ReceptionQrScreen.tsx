import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { NotLoaded } from '../../components/NotLoaded';
import { Problem } from '../../components/Problem';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useClinic, useInstitution, useMember } from '../../hooks/useClinic';
import { useWatch } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { ConfirmDialog } from '../../primitives/ConfirmDialog';
import { Screen } from '../../primitives/Screen';
import { Text } from '../../primitives/Text';
import { useToast } from '../../primitives/Toast';
import { Printer, RefreshCw } from '../../theme/icons';
import { FIXED } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { PosterSheet } from './PosterSheet';

export function ReceptionQrScreen({ navigation, route }: ScreenProps<'ReceptionQr'>): ReactNode {
  const { t } = useTranslation();
  const { server } = useApp();
  const { database } = useClinic();
  const institution = useInstitution();
  const isAdmin = useMember().role === 'admin';
  const toast = useToast();
  const [open, setOpen] = useState<'poster' | 'rotate' | null>(null);
  const tokens = useWatch(useMemo(() => database.activeTokens(), [database]));
  const rotate = useAction(async () => {
    await server.call('rotateToken', null);
    toast(t('qr.rotated'));
  });

  const token = tokens.value?.[0]?.token;
  if (!token) return <NotLoaded problem={tokens.problem} />;

  const footer = (
    <>
      <Problem reason={rotate.problem} />
      <Button icon={Printer} label={t('qr.printOrShare')} onPress={() => setOpen('poster')} />
      {route.params?.firstRun && (
        <Button kind="outlined" label={t('qr.goToToday')} onPress={() => navigation.goBack()} />
      )}
      {isAdmin && (
        <Button
          kind="text"
          tone="error"
          icon={RefreshCw}
          label={t('qr.rotate')}
          busy={rotate.busy}
          onPress={() => setOpen('rotate')}
        />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Card style={styles.card}>
        <Text role="heading" kind="name" centred>
          {institution.name}
        </Text>
        <View accessible role="img" aria-label={t('qr.picture')} style={styles.paper}>
          <QRCode value={token} size={200} color={FIXED.black} backgroundColor={FIXED.white} />
        </View>
        <Text tone="neutral" centred>
          {t('qr.instruction')}
        </Text>
      </Card>
      <Banner
        tone="info"
        title={t('qr.consent')}
        text={t('qr.consentText', { count: institution.displayPeriodDays })}
      />
      {open === 'poster' && <PosterSheet token={token} onClose={() => setOpen(null)} />}
      {open === 'rotate' && (
        <ConfirmDialog
          icon={RefreshCw}
          title={t('qr.rotateQuestion')}
          text={t('qr.rotateText')}
          confirmLabel={t('qr.rotateConfirm')}
          onConfirm={rotate.run}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.gutter },
  // A reader needs a white margin of four modules around the code.
  paper: { padding: 28, borderRadius: radius.card, backgroundColor: FIXED.white },
});
