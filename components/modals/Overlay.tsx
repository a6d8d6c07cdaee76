import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

interface Props {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Covers the app in any orientation, holds the focus, and closes on Back or Escape. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
