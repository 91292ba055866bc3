/// <reference types="expo/types/metro-require" />
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

const routes = require.context('../app');

function DevApp(): ReactElement {
  return <ExpoRoot context={routes} />;
}

registerRootComponent(DevApp);
