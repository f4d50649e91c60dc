import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { IconButton } from '../ui/IconButton';
import { FONT_FAMILIES, useTheme } from '../ui/theme';

const TITLE_FONT_SIZE = 16;
const MAX_TITLE_FONT_SCALE = 1.25;

/** Android scales a header's one-line title without a limit, which truncates it. iOS does not scale it. */
function useTitleFontSize(): number {
  const { fontScale } = useWindowDimensions();
  if (Platform.OS === 'ios' || fontScale <= MAX_TITLE_FONT_SCALE) return TITLE_FONT_SIZE;
  return Math.round((TITLE_FONT_SIZE * MAX_TITLE_FONT_SCALE) / fontScale);
}

function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={X} label={t('close')} hasBackground={false} onPress={() => navigation.goBack()} />;
}

/** Options for a stack's screens: `stackOptions` for all, and one more for each presentation. */
export function useScreenOptions() {
  const { colors } = useTheme();
  const { sheets } = useServices();
  const titleFontSize = useTitleFontSize();
  return {
    stackOptions: {
      title: '',
      headerBackButtonDisplayMode: 'minimal',
      headerShadowVisible: false,
      headerTintColor: colors.text,
      headerTitleAlign: 'center',
      headerTitleStyle: { fontFamily: FONT_FAMILIES[600], fontSize: titleFontSize },
    },
    modalOptions: { presentation: 'modal', headerBackVisible: false, headerLeft: () => <CloseButton /> },
    sheetOptions: {
      headerShown: false,
      contentStyle: { backgroundColor: colors.surface },
      ...sheets.screenOptions,
    },
  } satisfies Record<string, NativeStackNavigationOptions>;
}
