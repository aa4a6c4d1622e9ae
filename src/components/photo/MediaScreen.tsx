import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/useTheme';
import { TopAppBar } from '../ui/TopAppBar';

interface MediaScreenProps {
  title: string;

  children?: ReactNode;
}

/** A black screen in both themes, for the camera and the photo viewer. */
export function MediaScreen({ title, children }: MediaScreenProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <TopAppBar title={title} exitIcon="close" isOverMedia />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  content: { flex: 1, overflow: 'hidden' },
}));
