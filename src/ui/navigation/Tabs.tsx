import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadDeliveries } from '../hooks/useNotices';
import { useOpenTappedPush, useTellOfOverruledChanges } from '../hooks/useOutsideEvents';
import { Text } from '../primitives/Text';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { Bell, CalendarCheck, ClipboardList, Settings, type Icon } from '../theme/icons';
import { LABEL_GROWTH, space, typeScale } from '../theme/scales';
import { usePalette } from '../theme/usePalette';
import type { TabRoutes } from './routes';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const BAR_HEIGHT = 62;
const BADGE_HEIGHT = 18;

function tab(title: string, TabIcon: Icon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <TabIcon color={color} size={24} />,
  };
}

export function Tabs(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const unread = useUnreadDeliveries().length;
  useOpenTappedPush();
  useTellOfOverruledChanges();

  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette.faintText,
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: ({ color, children }) => (
      <Text kind="caption" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH} style={{ color }}>
        {children}
      </Text>
    ),
    tabBarBadgeStyle: {
      color: palette.onSolid,
      fontWeight: typeScale.badge.fontWeight,
      // The badge's circle has a fixed size, so its number must not grow.
      fontSize: typeScale.badge.fontSize / fontScale,
      lineHeight: BADGE_HEIGHT / fontScale,
    },
    tabBarStyle: {
      height: BAR_HEIGHT + insets.bottom,
      paddingTop: space.xs,
      backgroundColor: palette.tabBar,
    },
  };
  const badge = unread > 0 && {
    tabBarBadge: unread,
    tabBarAccessibilityLabel: t('notices.tab', { unread }),
  };
  return (
    <Navigator screenOptions={options}>
      <Screen name="Today" component={TodayScreen} options={tab(t('today.title'), CalendarCheck)} />
      <Screen
        name="Records"
        component={RecordsScreen}
        options={tab(t('records.title'), ClipboardList)}
      />
      <Screen
        name="Notices"
        component={NoticesScreen}
        options={{ ...tab(t('notices.title'), Bell), ...badge }}
      />
      <Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), Settings)}
      />
    </Navigator>
  );
}
