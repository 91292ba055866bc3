// The server's ways out. Each `send` resolves once the far end has taken the message.
import type { PushContent } from '@earlybell/domain/contract/alerts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  headers?: Record<string, string>;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
  /** Fails if the mail server cannot be reached or refuses our login. */
  check(): Promise<void>;
  close(): void;
}

export interface TextMessage {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(message: TextMessage): Promise<void>;
}

export interface Push extends PushContent {
  /** The token that the phone registered. */
  token: string;
}

export interface PushSender {
  send(push: Push): Promise<void>;
}
