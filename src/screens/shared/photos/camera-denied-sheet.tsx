import type { ReactNode } from 'react';

import { ConfirmationSheet } from '../../../components/overlays/confirmation-sheet';
import { useServices } from '../../../services/services';

export function CameraDeniedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { operatingSystem } = useServices();

  function handleSettingsPress(): Promise<void> {
    onClose();
    return operatingSystem.openAppSettings();
  }

  return (
    <ConfirmationSheet
      title="Camera access is off"
      message="Allow the camera in your phone's settings, choose a photo from your library, or go on without one."
      actions={[{ label: 'Open settings', onPress: handleSettingsPress }]}
      cancelLabel="Not now"
      onClose={onClose}
    />
  );
}
