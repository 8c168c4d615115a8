import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { NavigationRoot } from '../../components/shell/NavigationRoot';
import { SIGNED_OUT_PATHS } from '../../domain/appPaths';
import { useT } from '../../hooks/useT';
import { signInWords } from '../../i18n/signIn';
import { signUpWords } from '../../i18n/signUp';
import { RecoveryScreen } from './RecoveryScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator(): ReactNode {
  const t = useT();
  return (
    <NavigationRoot linking={{ config: { initialRouteName: 'SignIn', screens: SIGNED_OUT_PATHS } }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t(signInWords.signIn) }} />
        <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: t(signUpWords.signUp) }} />
        <Stack.Screen name="ForgotPassword" options={{ title: t(signInWords.forgotPassword) }}>
          {() => <RecoveryScreen forgotten="password" />}
        </Stack.Screen>
        <Stack.Screen name="ForgotUsername" options={{ title: t(signInWords.forgotUsername) }}>
          {() => <RecoveryScreen forgotten="username" />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationRoot>
  );
}
