import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { StoresContext, useDevice, useServices, useSetting } from '../../hooks/useStores';
import { LocalizationContext, type Localization } from '../../hooks/useTranslation';
import { createTranslator } from '../../i18n/createTranslator';
import { resolveLocale } from '../../i18n/resolveLocale';
import type { Services } from '../../services/Services';
import { createStores } from '../../store/createStores';
import { startSession } from '../../store/startSession';
import { ColorSchemeContext } from '../../theme/useTheme';
import { createFormatter } from '../../utils/createFormatter';

function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const services = useServices();
  useEffect(() => services.applyNativeTheme(theme), [services, theme]);
  return (
    <ColorSchemeContext value={theme === 'system' ? systemScheme : theme}>{children}</ColorSchemeContext>
  );
}

function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const setting = useSetting('language');
  const region = useDevice((state) => state.region);
  const localization = useMemo((): Localization => {
    const { language, languageTag } = resolveLocale(setting, region.languageTag);
    const t = createTranslator(language);
    return { languageTag, t, formatter: createFormatter(t, languageTag, region.uses24HourClock) };
  }, [setting, region]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Sits above the router, so that the error boundary keeps the stores, theme and language. */
export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [stores] = useState(() => createStores(services));
  useEffect(() => startSession(stores), [stores]);
  return (
    <StoresContext value={stores}>
      <ThemeProvider>
        <LocalizationProvider>{children}</LocalizationProvider>
      </ThemeProvider>
    </StoresContext>
  );
}
