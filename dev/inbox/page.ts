import { readFileSync } from 'node:fs';
import escape from 'escape-html';
import { renderSVG } from 'uqr';
import { colors } from '../../constants/theme';
import type { Welcome } from '../server/welcome';

export const INBOX_PATH = '/inbox';

export interface Message {
  id: string;
  at: Date;
  channel: 'Email' | 'Text' | 'Push';
  to: string;
  title?: string;
  text: string;
  /** An email's other part. */
  html?: string;
  /** The screen that a push opens. */
  path?: string;
}

const BELL = readFileSync(new URL('../../assets/bell.svg', import.meta.url), 'utf8');
const LINKS_AND_CODES = /(http:\/\/localhost:\d+\/\w[^\s<>"]*[\w-]|\b\d{6}\b)/;

const themeVariables = Object.entries(colors)
  .flatMap(([name, shades]) =>
    Object.entries(typeof shades === 'string' ? { DEFAULT: shades } : shades).map(
      ([shade, value]) => `--${shade === 'DEFAULT' ? name : `${name}-${shade}`}: ${value};`,
    ),
  )
  .join(' ');

const link = (href: string, words: string): string =>
  `<a href="${escape(href)}" target="_blank">${escape(words)}</a>`;

const copyable = (value: string): string =>
  `<button class="copy" title="Copy">${escape(value)}</button>`;

/** A link loses its origin, so that it also works when a phone has this page open. */
const withLinksAndCodes = (text: string): string =>
  text
    .split(LINKS_AND_CODES)
    .map((part, index) => {
      if (index % 2 === 0) return escape(part);
      return URL.canParse(part)
        ? link(part.replace(new URL(part).origin, ''), part)
        : copyable(part);
    })
    .join('');

export const messageCard = ({ id, at, channel, to, title, text, html, path }: Message): string => `
  <article class="card">
    <header>
      <span class="pill ${channel}">${channel}</span>
      <span class="to">To ${escape(to)}</span>
      <time>${at.toLocaleTimeString('en-US')}</time>
    </header>
    ${title ? `<h3>${escape(title)}</h3>` : ''}
    <p class="words">${withLinksAndCodes(text.trim())}</p>
    ${html ? link(`${INBOX_PATH}/messages/${id}`, 'See it as a mail app shows it') : ''}
    ${path ? link(path, 'Open in the app') : ''}
  </article>`;

const fact = ([name, value]: [string, string]): string =>
  `<dt>${name}</dt><dd>${URL.canParse(value) ? link(value, value) : copyable(value)}</dd>`;

const welcomeCard = ({ title, facts, note, qrCode }: Welcome[number]): string => `
  <section class="card">
    <h3>${title}</h3>
    <dl>${Object.entries(facts).map(fact).join('')}</dl>
    ${qrCode ? `<div class="qr" role="img" aria-label="QR code">${renderSVG(qrCode)}</div>` : ''}
    <p class="note">${note}</p>
  </section>`;

export const inboxPage = (welcome: Welcome): string => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earlybell dev inbox</title>
    <style>:root { ${themeVariables} }</style>
    <link rel="stylesheet" href="${INBOX_PATH}/inbox.css" />
    <script type="module" src="${INBOX_PATH}/inbox.js"></script>
  </head>
  <body>
    <header class="top">
      <span class="mark" aria-hidden="true">${BELL}</span>
      <div><h1>Earlybell dev inbox</h1><p>Nothing here reaches a real mailbox or phone number.</p></div>
    </header>
    <main>
      <div class="columns">
        <div>
          <h2>Emails, texts and pushes</h2>
          <div id="messages" role="log" data-source="${INBOX_PATH}/messages"></div>
          <p class="card empty">Nothing yet. Post a job or register, and what is sent shows here.</p>
        </div>
        <div><h2>Start here</h2>${welcome.map(welcomeCard).join('')}</div>
      </div>
    </main>
  </body>
</html>`;
