import { useAtom } from 'jotai';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { formatCount } from '../../../domain/text/format-count';
import { failedPhotoCountAtom } from '../../../state/photo-batch';

export function ImportFailureBanner(): ReactNode {
  const [failedCount, setFailedCount] = useAtom(failedPhotoCountAtom);
  if (failedCount === 0) return null;
  return (
    <Banner
      hasBottomMargin
      icon={ImageOff}
      tone="error"
      message={`Couldn't add ${formatCount(failedCount, 'photo')}. ${failedCount === 1 ? 'It' : 'They'} may be damaged, or your phone may be full.`}
      onDismiss={() => setFailedCount(0)}
    />
  );
}
