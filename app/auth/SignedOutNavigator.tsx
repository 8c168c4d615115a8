import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { NavigationRoot } from '../../components/shell/NavigationRoot';
import { SIGNED_OUT_PATHS } from '../../domain/appPaths';
import { useT } from '../../hooks/useT';
import { signInWords } from '../../i18n/signIn';
import { SignInScreen } from './SignInScreen';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator(): ReactNode {
  const t = useT();
  return (
    <NavigationRoot linking={{ config: { initialRouteName: 'SignIn', screens: SIGNED_OUT_PATHS } }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t(signInWords.signIn) }} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
