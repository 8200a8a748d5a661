import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeScreen } from '../screens/notices/NoticeScreen';
import { EarlierDoseScreen } from '../screens/patient/EarlierDoseScreen';
import { PatientScreen } from '../screens/patient/PatientScreen';
import { ConflictScreen } from '../screens/records/ConflictScreen';
import { EditRecordScreen } from '../screens/records/EditRecordScreen';
import { RecordScreen } from '../screens/records/RecordScreen';
import { DisplayPeriodScreen } from '../screens/settings/DisplayPeriodScreen';
import { EhrLinkScreen } from '../screens/settings/EhrLinkScreen';
import { InviteScreen } from '../screens/settings/InviteScreen';
import { PasskeysScreen } from '../screens/settings/PasskeysScreen';
import { StaffScreen } from '../screens/settings/StaffScreen';
import { ReceptionQrScreen } from '../screens/today/ReceptionQrScreen';
import { SavedScreen } from '../screens/vaccination/SavedScreen';
import { ScanScreen } from '../screens/vaccination/ScanScreen';
import { VaccinationScreen } from '../screens/vaccination/VaccinationScreen';
import { Navigation, useStackOptions } from './Navigation';
import type { ClinicRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<ClinicRoutes>();

const AFTER_SETUP = {
  routes: [{ name: 'Tabs' }, { name: 'ReceptionQr', params: { firstRun: true } }],
};

export function ClinicStack({ justSetUp }: { justSetUp: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Navigation initialState={justSetUp ? AFTER_SETUP : undefined}>
      <Navigator screenOptions={useStackOptions()}>
        <Screen
          name="Tabs"
          component={Tabs}
          options={{ title: t('app.name'), headerShown: false }}
        />
        <Screen
          name="ReceptionQr"
          component={ReceptionQrScreen}
          options={{ title: t('qr.title') }}
        />
        <Screen name="Patient" component={PatientScreen} options={{ title: t('patient.title') }} />
        <Screen
          name="EarlierDose"
          component={EarlierDoseScreen}
          options={{ title: t('earlier.title') }}
        />
        <Screen name="Scan" component={ScanScreen} options={{ title: t('scan.title') }} />
        <Screen
          name="Vaccination"
          component={VaccinationScreen}
          options={{ title: t('dose.title') }}
        />
        <Screen
          name="Saved"
          component={SavedScreen}
          options={{ title: t('saved.title'), headerShown: false }}
        />
        <Screen name="Record" component={RecordScreen} options={{ title: t('record.title') }} />
        <Screen
          name="EditRecord"
          component={EditRecordScreen}
          options={{ title: t('edit.title') }}
        />
        <Screen
          name="Conflict"
          component={ConflictScreen}
          options={{ title: t('conflict.title') }}
        />
        <Screen name="Notice" component={NoticeScreen} options={{ title: t('notice.title') }} />
        <Screen
          name="DisplayPeriod"
          component={DisplayPeriodScreen}
          options={{ title: t('period.title') }}
        />
        <Screen name="EhrLink" component={EhrLinkScreen} options={{ title: t('ehrLink.title') }} />
        <Screen name="Staff" component={StaffScreen} options={{ title: t('staff.title') }} />
        <Screen name="Invite" component={InviteScreen} options={{ title: t('invite.title') }} />
        <Screen
          name="Passkeys"
          component={PasskeysScreen}
          options={{ title: t('passkeys.title') }}
        />
      </Navigator>
    </Navigation>
  );
}
