// A native modal that draws edge to edge and rotates. It is open while it is mounted, and
// Android's back button calls `onClose`.
import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import { PaneContext } from './PaneContext';

const SUPPORTED_ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

export const AppModal = ({ onClose, children, ...modalProps }) => {
  // iOS keeps the keyboard of the screen below open, and it would cover the modal.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
      {...modalProps}
    >
      <PaneContext value={null}>{children}</PaneContext>
    </Modal>
  );
};
