import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationScreen } from '../screens/account/InvitationScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { Navigation, useStackOptions } from './Navigation';
import type { SignedOutRoutes } from './routes';

const { Navigator, Screen } = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutStack(): ReactNode {
  const { t } = useTranslation();
  return (
    <Navigation>
      <Navigator screenOptions={useStackOptions()}>
        <Screen
          name="SignIn"
          component={SignInScreen}
          options={{ title: t('account.signIn'), headerShown: false }}
        />
        <Screen
          name="ResetPassword"
          component={ResetPasswordScreen}
          options={{ title: t('reset.title') }}
        />
        <Screen
          name="Invitation"
          component={InvitationScreen}
          options={{ title: t('invitation.title') }}
        />
      </Navigator>
    </Navigation>
  );
}
