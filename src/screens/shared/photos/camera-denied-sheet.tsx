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
      message="To photograph your clothes, allow the camera in your phone's settings. Photos stay on this phone. You can also choose one from your library, or save without a photo."
      actions={[{ label: 'Open settings', onPress: handleSettingsPress }]}
      cancelLabel="Not now"
      onClose={onClose}
    />
  );
}
