import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppearance } from '../context/AppearanceContext';
import { strings } from '../i18n';
import HomeTabs from './HomeTabs';
import accountRoutes from './routes/accountRoutes';
import diaryRoutes from './routes/diaryRoutes';
import patternRoutes from './routes/patternRoutes';
import reflectionRoutes from './routes/reflectionRoutes';
import shareRoutes from './routes/shareRoutes';
import signedOutRoutes from './routes/signedOutRoutes';
import SheetHost from './SheetHost';

const Stack = createNativeStackNavigator();

/** Screens by route name. The first one is where the stack starts. */
const signedInRoutes = {
  Home: HomeTabs,
  ...diaryRoutes,
  ...patternRoutes,
  ...reflectionRoutes,
  ...shareRoutes,
  ...accountRoutes,
};

const DOCUMENT_TITLE = { formatter: () => strings.common.appName };

export default function AppNavigation({ isSignedIn }) {
  const { mode, colors } = useAppearance();
  const navigationRef = useNavigationContainerRef();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [mode, colors]);

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <SheetHost navigationRef={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          {Object.entries(isSignedIn ? signedInRoutes : signedOutRoutes).map(
            ([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ),
          )}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
