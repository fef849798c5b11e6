import { DefaultTheme, NavigationContainer } from '@react-navigation/native';

import { SignedInNavigator } from './SignedInNavigator';
import { Stack } from './Stack';

import { useMutationErrorToast } from '@/hooks/useMutationErrorToast';
import { useTheme } from '@/providers/ThemeProvider';
import { SignInCodeScreen } from '@/screens/account/SignInCodeScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';

interface AppNavigatorProps {
  isSignedIn: boolean;
}

export function AppNavigator({ isSignedIn }: AppNavigatorProps) {
  const { colors, colorScheme } = useTheme();
  useMutationErrorToast();

  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
    },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      {isSignedIn ? (
        <SignedInNavigator />
      ) : (
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
