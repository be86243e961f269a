import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Fill } from '@/components/common/layout';
import { createId } from '@/domain/records/identity';
import { getErrorMessage } from '@/domain/text/errorMessage';

import { Dialog } from './Dialog';
import { OverlayContext, type Overlay, type ToastOptions } from './overlayContext';
import { Toast } from './Toast';
import { useDoubleTapGuard } from './useDoubleTapGuard';

type ModalEntry = { id: string; element: ReactElement };

/** Draws the stack of sheets and dialogs, and the toast, above its children. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [modals, setModals] = useState<ModalEntry[]>([]);
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const { blockSecondTap, hostProps, touchBlocker } = useDoubleTapGuard();

  const overlay = useMemo<Overlay>(() => {
    const showModal: Overlay['showSheet'] = renderModal => {
      const id = createId();
      const element = renderModal(() => {
        blockSecondTap();
        setModals(entries => entries.filter(entry => entry.id !== id));
      });
      blockSecondTap();
      Keyboard.dismiss();
      setToast(null);
      // A double tap requests the same modal twice; the second request is dropped.
      setModals(entries =>
        entries.at(-1)?.element.type === element.type ? entries : [...entries, { id, element }],
      );
    };
    return {
      showSheet: showModal,
      showToast: setToast,
      blockSecondTap,
      hideUndoToast: () => setToast(current => (current?.onUndo ? null : current)),
      showError: error => setToast({ message: getErrorMessage(error), isError: true }),
      confirmAction: options =>
        new Promise(resolve =>
          showModal(closeDialog => (
            <Dialog
              {...options}
              onAnswer={isConfirmed => {
                closeDialog();
                resolve(isConfirmed);
              }}
            />
          )),
        ),
    };
  }, [blockSecondTap]);

  return (
    <OverlayContext value={overlay}>
      <Fill {...hostProps}>
        <Fill collapsable={false} aria-hidden={modals.length > 0}>
          {children}
        </Fill>
        {modals.map((modal, index) => (
          <View
            key={modal.id}
            collapsable={false}
            aria-hidden={index < modals.length - 1}
            style={StyleSheet.absoluteFill}
          >
            {modal.element}
          </View>
        ))}
        {toast && <Toast toast={toast} onHide={hideToast} />}
        {touchBlocker}
      </Fill>
    </OverlayContext>
  );
}
