import { AppState } from 'react-native';

export function watchForeground(onChange: (isForeground: boolean) => void): () => void {
  // iOS reports "inactive" under a permission prompt or Control Centre, while the app is still visible.
  const subscription = AppState.addEventListener('change', (state) => onChange(state !== 'background'));
  return () => subscription.remove();
}
