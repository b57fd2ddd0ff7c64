import { useSyncExternalStore, type ComponentType, type ReactNode } from 'react';

import type { ImageSegmenter } from '../image-segmenter';
import type { HostedPage } from './page-connection';
import {
  createSegmentationClient,
  type SegmentationClient,
  type SegmentationFiles,
} from './segmentation-client';

type PageViewComponent = ComponentType<{ page: HostedPage }>;

interface PageSegmenterOptions {
  isSupported: () => boolean;
  files: SegmentationFiles;
  PageView: PageViewComponent;
}

interface PageHostProps {
  client: SegmentationClient;
  PageView: PageViewComponent;
}

function PageHost({ client, PageView }: PageHostProps): ReactNode {
  const page = useSyncExternalStore(client.subscribeToPage, client.getPage);
  return page && <PageView key={page.id} page={page} />;
}

/** Returns a segmenter that mounts `PageView` for the duration of each session. */
export function createPageSegmenter({
  isSupported,
  files,
  PageView,
}: PageSegmenterOptions): ImageSegmenter {
  const client = createSegmentationClient(files);
  return {
    isSupported,
    segmentImage: client.segmentImage,
    releaseSession: client.releaseSession,
    Host: () => <PageHost client={client} PageView={PageView} />,
  };
}
