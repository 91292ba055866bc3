import type { Client, Event } from '@bugsnag/expo';
import type { Route } from '@earlybell/domain/contract/route';
import Constants from 'expo-constants';
import { store } from '@/store';
import { startBugsnag } from './bugsnag';

const REDACTED = '[REDACTED]';

// An error's message can quote whatever the failing code was holding.
const personalText = [
  /\S+(@|%40)\S+/g, // an email
  /\?\S+=\S*/g, // a URL's query
  /[\w-]{32,}/g, // a token
  /-?\d+\.\d{2,}/g, // a coordinate
  /\+?\(?\d[\d\s().-]{4,}\d/g, // a phone number or a code
];

const withoutPersonalText = (message: string): string =>
  personalText.reduce((text, pattern) => text.replace(pattern, REDACTED), message);

function keepPrivate(event: Event): void {
  event.setUser(store.getState().session.current?.employee.id);
  // Bugsnag records the sender's IP address unless a report names another.
  event.request = { clientIp: REDACTED };
  event.device.id = undefined;
  event.context &&= withoutPersonalText(event.context);
  for (const error of event.errors) error.errorMessage = withoutPersonalText(error.errorMessage);
}

let client: Client | undefined;

/** Does nothing in a build that was given no key. */
export function startCrashReports(): void {
  const apiKey: unknown = Constants.expoConfig?.extra?.bugsnag?.apiKey;
  if (typeof apiKey !== 'string') return;
  client = startBugsnag({
    apiKey,
    // A session would carry an IP address, and breadcrumbs hold URLs and what was tapped.
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Every key: the library attaches whatever was thrown as metadata.
    redactedKeys: [/./],
    onError: keepPrivate,
    logger: null,
  });
}

/** For a crash that the error boundary caught, which Bugsnag's own handlers never see. */
export function reportCrash(error: Error): void {
  client?.notify(error, (event) => {
    event.severity = 'error';
    event.unhandled = true;
  });
}

/** Names the route's pattern, and nothing that was sent to it. */
export function reportFailedCall({ method, path }: Route, outcome: string): void {
  const error = new Error(`${method} ${path}: ${outcome}`);
  error.name = 'FailedCall';
  client?.notify(error, (event) => {
    event.groupingHash = error.message;
  });
}
