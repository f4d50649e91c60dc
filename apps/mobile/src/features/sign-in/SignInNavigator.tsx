import type { LoginInput } from '@corporate-card/core/schemas/sign-in';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../../cache/query-client';
import { useScreenOptions } from '../../navigation/screen-options';
import { ThemedNavigationContainer } from '../../navigation/ThemedNavigationContainer';
import { CodeScreen } from './CodeScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';

// The navigation state is never persisted, so `credentials` stays in memory. A new code needs them.
type SignInParamList = {
  SignIn: undefined;
  Code: { credentials: LoginInput; challengeId: string };
  ResetPassword: { email: string };
};

export type SignInScreenProps<Name extends keyof SignInParamList> = NativeStackScreenProps<
  SignInParamList,
  Name
>;

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigator() {
  const { stackOptions } = useScreenOptions();
  const [queryClient] = useState(() => createQueryClient());

  return (
    <QueryClientProvider client={queryClient}>
      <ThemedNavigationContainer>
        <Stack.Navigator screenOptions={stackOptions}>
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Navigator>
      </ThemedNavigationContainer>
    </QueryClientProvider>
  );
}
