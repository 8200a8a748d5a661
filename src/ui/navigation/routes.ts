import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Checkin } from '../../domain/checkin';
import type { Pack, VaccinationRecord } from '../../domain/record';

export type SignedOutRoutes = {
  SignIn: undefined;
  ResetPassword: { email: string };
  Invitation: undefined;
};

export type TabRoutes = Record<'Today' | 'Records' | 'Notices' | 'Settings', undefined>;

/** No route carries a name or a history: those must leave memory with the consent. */
export type ClinicRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ReceptionQr: { firstRun: true } | undefined;
  Patient: { checkin: Checkin };
  EarlierDose: { checkin: Checkin; entryId?: string };
  Scan: { checkin: Checkin };
  Vaccination: { checkin: Checkin; pack: Partial<Pack>; unknownGtin?: string };
  Saved: { checkin: Checkin; recordId: string };
  Record: { recordId: string };
  EditRecord: { record: VaccinationRecord };
  Conflict: { recordId: string };
  Notice: { noticeId: string };
  DisplayPeriod: undefined;
  EhrLink: undefined;
  Staff: undefined;
  Invite: undefined;
  Passkeys: undefined;
};

export type SignedOutProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;
export type ScreenProps<Name extends keyof ClinicRoutes> = NativeStackScreenProps<
  ClinicRoutes,
  Name
>;
