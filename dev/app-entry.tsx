/// <reference types="expo/types/metro-require" />
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { PushGatewayContext } from '@/hooks/push/push-gateway';
import { localGateway } from './push/local-gateway';

const routes = require.context('../app');

const relayUrl = process.env.EXPO_PUBLIC_PUSH_RELAY_URL;
const gateway = relayUrl ? localGateway(relayUrl) : null;

function DevApp(): ReactElement {
  return (
    <PushGatewayContext value={gateway}>
      <ExpoRoot context={routes} />
    </PushGatewayContext>
  );
}

registerRootComponent(DevApp);
