import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goHome } from '../../hooks/navigation';
import { useStores } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../theme/icons';
import { SCREEN_MARGIN } from '../../theme/spacing';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { StateView } from '../ui/StateView';

interface FailureScreenProps {
  icon: IconName;
  title: string;
  body: string;
  actionLabel: string;
  onAction(): void;
}

function FailureScreen({ actionLabel, onAction, ...message }: FailureScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={[styles.content, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StateView {...message}>
        <Button label={actionLabel} onPress={onAction} />
      </StateView>
    </ScrollView>
  );
}

export function LoadFailureScreen({ cause }: { cause: 'readFailed' | 'newerVersion' }): ReactElement {
  const t = useTranslation();
  const { persistence } = useStores();
  return (
    <FailureScreen
      icon={cause === 'readFailed' ? 'folder-open' : 'arrow-up-circle'}
      title={t(`storage.${cause}.title`)}
      body={t(`storage.${cause}.body`)}
      actionLabel={t('common.retry')}
      onAction={persistence.getInitialState().load}
    />
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = useTranslation();
  // A crash during launch would otherwise leave the splash screen over this one.
  useEffect(() => hideSplashScreen(), []);
  return (
    <FailureScreen
      icon="construct"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
      actionLabel={t('common.retry')}
      onAction={retry}
    />
  );
}

export function NotFoundScreen(): ReactElement {
  const t = useTranslation();
  return (
    <FailureScreen
      icon="compass"
      title={t('common.notFound.title')}
      body={t('common.notFound.body')}
      actionLabel={t('common.notFound.action')}
      onAction={goHome}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
}));
