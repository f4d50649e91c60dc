import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AdminScreen } from '../features/admin/AdminScreen';
import { CashbackScreen } from '../features/cashback/CashbackScreen';
import { useDeepLinkNavigation } from '../features/deep-links/use-deep-link-navigation';
import { HomeScreen } from '../features/home/HomeScreen';
import { useNotificationNavigation } from '../features/push/use-notification-navigation';
import { usePushRegistration } from '../features/push/use-push-registration';
import { TransactionsScreen } from '../features/transactions/TransactionsScreen';
import { useProfile } from '../session/use-profile';
import { FONT_FAMILIES, useTheme } from '../ui/theme';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused }) => <Glyph size={22} color={color} strokeWidth={focused ? 2.3 : 1.8} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAdmin = useProfile().user.role === 'admin';
  // The tabs stay mounted under every other screen, and mount only after the unlock and the opt-in.
  usePushRegistration();
  useNotificationNavigation();
  useDeepLinkNavigation();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, and four labels share its width.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES[500], fontSize: 11, lineHeight: 14 },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          backgroundColor: colors.surface,
        },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(t('tabs.home'), House)} />
      <Tab.Screen
        name="Transactions"
        component={TransactionsScreen}
        options={createTabOptions(t('tabs.transactions'), ArrowLeftRight)}
      />
      <Tab.Screen
        name="Cashback"
        component={CashbackScreen}
        options={createTabOptions(t('tabs.cashback'), Coins)}
      />
      {isAdmin && (
        <Tab.Screen name="Admin" component={AdminScreen} options={createTabOptions(t('tabs.admin'), Users)} />
      )}
    </Tab.Navigator>
  );
}
