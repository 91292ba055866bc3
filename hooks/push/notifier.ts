import type { PushContent } from '@earlybell/domain/contract/alerts';

export type Permission = 'undetermined' | 'denied' | 'granted';

/** The system's notifications, on a phone or in a browser. */
export interface Notifier {
  readPermission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  /** Absent where an app cannot open the place in which a refusal is undone. */
  openSettings?: () => Promise<void>;
  /** Null where the system issues none. */
  deviceToken(): Promise<string | null>;
  show(push: PushContent): Promise<void>;
  /** Reports each tap, also the one that started the app. Returns a function that unsubscribes. */
  onTap(open: (path: string) => void): () => void;
}
