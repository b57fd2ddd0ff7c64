// Must be first: uuid needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createDeviceServices } from './src/device/device-services';
import { WardrobeApp } from './src/wardrobe-app';

// The root layout hides the splash screen once the fonts and the wardrobe have loaded.
void preventAutoHideAsync();

const services = createDeviceServices();

function PhoneApp(): ReactNode {
  return <WardrobeApp services={services} />;
}

registerRootComponent(PhoneApp);
