import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { AnalysisBubble } from '../analysis/AnalysisBubble';
import { BannerStack } from './BannerStack';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

/** Draws everything that lies over the screens. No route is a native modal, so nothing covers these. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useStore(useStores().overlay, (state) => state.sheets.length > 0);
  return (
    <>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.screens}>
        {children}
        <AnalysisBubble />
        <ToastHost />
      </View>
      <SheetHost />
      <BannerStack />
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1, overflow: 'hidden' },
});
