import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { IconButton } from '../ui/IconButton';
import { FONT_FAMILIES, useTheme } from '../ui/theme';

function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={X} label={t('close')} hasBackground={false} onPress={() => navigation.goBack()} />;
}

/** Options for a stack's screens: `stackOptions` for all, and one more for each presentation. */
export function useScreenOptions() {
  const { colors } = useTheme();
  const { sheets } = useServices();
  return {
    stackOptions: {
      title: '',
      headerBackButtonDisplayMode: 'minimal',
      headerShadowVisible: false,
      headerTintColor: colors.text,
      headerTitleAlign: 'center',
      headerTitleStyle: { fontFamily: FONT_FAMILIES[600], fontSize: 16 },
    },
    modalOptions: { presentation: 'modal', headerBackVisible: false, headerLeft: () => <CloseButton /> },
    sheetOptions: {
      headerShown: false,
      contentStyle: { backgroundColor: colors.surface },
      ...sheets.screenOptions,
    },
  } satisfies Record<string, NativeStackNavigationOptions>;
}
