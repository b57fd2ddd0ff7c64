import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext, type Services } from './services/services';

const routeContext = require.context('./app');

export function WardrobeApp({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
      <services.imageSegmenter.Host />
    </ServicesContext>
  );
}
