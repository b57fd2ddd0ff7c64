import type { ReactNode } from 'react';

import { ServicesContext, useServices } from '../../../services/services';
import type { CheckedBackup } from '../../../state/check-backup';
import { ItemMosaic } from '../item-mosaic';

interface BackupMosaicProps {
  backup: CheckedBackup;
  checkedFraction?: number;
}

/** An `ItemMosaic` whose photos come from `backup`, because they are not on the phone yet. */
export function BackupMosaic({ backup, checkedFraction }: BackupMosaicProps): ReactNode {
  const services = useServices();
  const getPhotoUri = (fileName: string): string =>
    backup.previewPhotoUris.get(fileName) ?? services.photoStore.getPhotoUri(fileName);
  return (
    <ServicesContext value={{ ...services, photoStore: { ...services.photoStore, getPhotoUri } }}>
      <ItemMosaic items={backup.wardrobe.items} checkedFraction={checkedFraction} />
    </ServicesContext>
  );
}
