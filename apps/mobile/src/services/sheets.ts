import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How the platform presents a route as a sheet that fits its content. */
export interface SheetService {
  screenOptions: NativeStackNavigationOptions;
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}
