import { createContext, useContext, type ReactElement } from 'react';

export type ToastOptions = { message: string; isError?: boolean; onUndo?(): Promise<unknown> };

export type DialogOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True unless stated: the confirm button is then red. */
  isDestructive?: boolean;
};

export type Overlay = {
  showToast(options: ToastOptions): void;
  /** Reports the failure of an action that has no form of its own. */
  showError(error: unknown): void;
  /** Asks before a destructive action, and resolves to the user's answer. */
  confirmAction(options: DialogOptions): Promise<boolean>;
  /**
   * Mounts a sheet above the navigator. `renderSheet` runs once, so the sheet's
   * props are fixed, and the sheet has no route of its own.
   */
  showSheet(renderSheet: (closeSheet: () => void) => ReactElement): void;
  /**
   * Call when a tap puts another control under the finger, so that a double tap cannot press it.
   * Sheets, dialogs, Undo and navigation already do.
   */
  blockSecondTap(): void;
  /** Hides the toast if it offers Undo. */
  hideUndoToast(): void;
};

export const DISCARD_DIALOG: DialogOptions = {
  title: 'Discard changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const OverlayContext = createContext<Overlay | null>(null);

export function useOverlayHost(): Overlay {
  const overlay = useContext(OverlayContext);
  if (!overlay) {
    throw new Error('useOverlayHost must be called inside OverlayHost');
  }
  return overlay;
}
