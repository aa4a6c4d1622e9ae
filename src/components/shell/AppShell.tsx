import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { FONT_ASSETS } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { OverlayHost } from '../overlay/OverlayHost';
import { LoadFailureScreen } from './FailureScreens';
import { Watchers } from './Watchers';

/** Keeps the splash screen up until the font and the records, and with them the theme, have loaded. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const { scheme, colors } = useTheme();
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useStore(useStores().persistence, (state) => state.loadStatus);
  const isLoading = loadStatus === 'loading' || !(hasLoadedFonts || fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  // The window behind the screens shows during transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);

  if (isLoading) return null;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {loadStatus === 'ready' ? (
        <KeyboardProvider>
          <ThemeProvider
            value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
          >
            <OverlayHost>{children}</OverlayHost>
            <Watchers />
          </ThemeProvider>
        </KeyboardProvider>
      ) : (
        <LoadFailureScreen cause={loadStatus} />
      )}
    </GestureHandlerRootView>
  );
}
