import { useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { Sheet } from '../ui/Sheet';

export function SheetHost(): ReactElement | null {
  const { sheets, isSheetClosing, closeSheet, finishClosingSheet } = useStore(useStores().overlay);
  const [sheet] = sheets;

  // An open keyboard would cover the sheet.
  useEffect(() => {
    if (sheet) Keyboard.dismiss();
  }, [sheet]);

  if (!sheet) return null;
  return (
    <Sheet
      key={sheet.label}
      label={sheet.label}
      isVisible={!isSheetClosing}
      onRequestClose={() => closeSheet()}
      onHidden={finishClosingSheet}
    >
      {sheet.content}
    </Sheet>
  );
}
