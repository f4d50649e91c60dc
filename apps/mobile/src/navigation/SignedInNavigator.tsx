import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './routes';
import { useScreenOptions } from './screen-options';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function SignedInNavigator() {
  const { stackOptions, modalOptions, sheetOptions } = useScreenOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />

      <Stack.Group screenOptions={modalOptions}>{null}</Stack.Group>

      <Stack.Group screenOptions={sheetOptions}>{null}</Stack.Group>
    </Stack.Navigator>
  );
}
