import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/icons';

export const BRIEF_BANNER_DURATION_MS = 5000;
const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

export interface OverlayAction {
  label: string;
  onPress(): void;
}

export interface Toast {
  message: string;
  action?: OverlayAction;
  /** Runs when the toast times out or is replaced, and not when its action is pressed. */
  onExpire?(): void;
}

export interface Banner {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  /** Shows `body` in large type, for a code that the user reads out. */
  isBodyProminent?: boolean;
  /** The last action is the primary one. Pressing any of them hides the banner. */
  actions?: OverlayAction[];
  /** Without this, the banner stays until the user dismisses it. */
  durationMs?: number;
}

export interface SheetRequest {
  /** Names the sheet for a screen reader, and identifies it in the queue. */
  label: string;
  content: ReactNode;
  /** Runs after the sheet has hidden, however it was closed. */
  onHidden?(): void;
}

export interface OverlayState {
  toast: Toast | undefined;
  /** The height of the focused screen's tab bar or footer, which the toast stays above. */
  toastClearance: number;
  banners: Banner[];
  /** The first is on screen, and the others wait for it to hide. */
  sheets: SheetRequest[];
  isSheetClosing: boolean;
  showToast(toast: Toast): void;
  expireToast(): void;
  pressToastAction(): void;
  /** Replaces a banner of the same id. */
  showBanner(banner: Banner): void;
  hideBanner(id: string): void;
  /** Ignores a request whose label is already in the queue. */
  showSheet(request: SheetRequest): void;
  /** iOS cannot present a picker during the closing animation, so follow-up work goes in `afterHidden`. */
  closeSheet(afterHidden?: () => void): void;
  finishClosingSheet(): void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let toastTimer: ReturnType<typeof setTimeout> | undefined;
  let afterSheetHidden: (() => void) | undefined;

  return createStore<OverlayState>((set, get) => {
    function takeToast(): Toast | undefined {
      const { toast } = get();
      clearTimeout(toastTimer);
      set({ toast: undefined });
      return toast;
    }

    return {
      toast: undefined,
      toastClearance: 0,
      banners: [],
      sheets: [],
      isSheetClosing: false,

      showToast(toast) {
        get().expireToast();
        set({ toast });
        toastTimer = setTimeout(
          get().expireToast,
          toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
        );
      },
      expireToast: () => takeToast()?.onExpire?.(),
      pressToastAction: () => takeToast()?.action?.onPress(),

      showBanner: (banner) =>
        set({ banners: [banner, ...get().banners.filter(({ id }) => id !== banner.id)] }),
      hideBanner: (id) => set({ banners: get().banners.filter((banner) => banner.id !== id) }),

      showSheet(request) {
        const { sheets } = get();
        if (!sheets.some(({ label }) => label === request.label)) set({ sheets: [...sheets, request] });
      },
      closeSheet(afterHidden) {
        if (get().isSheetClosing || get().sheets.length === 0) return;
        afterSheetHidden = afterHidden;
        set({ isSheetClosing: true });
      },
      finishClosingSheet() {
        const [hiddenSheet, ...waitingSheets] = get().sheets;
        set({ sheets: waitingSheets, isSheetClosing: false });
        hiddenSheet?.onHidden?.();
        afterSheetHidden?.();
      },
    };
  });
}
