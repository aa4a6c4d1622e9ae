import { useOverlay } from '../../hooks/useStores';
import { Button } from './Button';
import { SheetTitle } from './SheetTitle';

interface Confirmation {
  title: string;
  body: string;
  confirmLabel: string;
  /** Without this, the sheet is a notice with one button. */
  cancelLabel?: string;
  onConfirm?(): void;
}

/** Returns a function that shows a message in a sheet, and runs `onConfirm` once the sheet has hidden. */
export function useConfirmSheet(): (confirmation: Confirmation) => void {
  const { showSheet, closeSheet } = useOverlay();
  return ({ title, body, confirmLabel, cancelLabel, onConfirm }) =>
    showSheet({
      label: title,
      content: (
        <>
          <SheetTitle title={title} body={body} />
          <Button label={confirmLabel} onPress={() => closeSheet(onConfirm)} />
          {cancelLabel && <Button variant="secondary" label={cancelLabel} onPress={closeSheet} />}
        </>
      ),
    });
}
