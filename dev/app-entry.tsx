/// <reference types="expo/types/metro-require" />
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { SERVER_URL } from '@/constants/server';
import { PushGatewayContext } from '@/hooks/push/push-gateway';
import { localGateway } from './push/local-gateway';

const routes = require.context('../app');

// The dev runner puts the relay on the server's own origin.
const gateway = localGateway(SERVER_URL || location.origin);

function DevApp(): ReactElement {
  return (
    <PushGatewayContext value={gateway}>
      <ExpoRoot context={routes} />
    </PushGatewayContext>
  );
}

registerRootComponent(DevApp);
