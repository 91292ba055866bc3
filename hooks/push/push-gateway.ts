import type { PushContent } from '@earlybell/domain/contract/alerts';
import { createContext } from 'react';

/** The phone's end of the employer's push service. The server's end is its `PushSender`. */
export interface PushGateway {
  /** Tells the service that pushes addressed to `token` are for this phone. Safe to repeat. */
  register(token: string): Promise<void>;
  /** `handler` turns a push into a local notification. Returns a function that unsubscribes. */
  onReceive(handler: (push: PushContent) => void): () => void;
}

/** An entry point hands its gateway in by wrapping the app in this. */
export const PushGatewayContext = createContext<PushGateway | null>(null);
