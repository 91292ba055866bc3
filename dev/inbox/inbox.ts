import { EventEmitter } from 'node:events';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { formatPhone } from '@earlybell/domain/phone';
import express, { Router } from 'express';
import type { Push, SmsSender } from '../../server/senders/senders';
import type { CaughtMail } from '../server/mail-catcher';
import type { Welcome } from '../server/welcome';
import { inboxPage, messageCard, type Message } from './page';

const KEPT = 200;
const FONTS = dirname(createRequire(import.meta.url).resolve('@expo-google-fonts/inter'));

interface Inbox {
  addMail(mail: Pick<CaughtMail, 'to' | 'subject' | 'text' | 'html'>): void;
  addPush(push: Push): void;
  sms: SmsSender;
  pages(welcome: Welcome): Router;
}

/** Holds what the server has sent since this start, and shows each message as it comes. */
export function createInbox(): Inbox {
  const arrivals = new EventEmitter<{ message: [Message] }>().setMaxListeners(0);
  let messages: Message[] = [];

  function add(content: Omit<Message, 'id' | 'at'>): void {
    const message = { ...content, id: crypto.randomUUID(), at: new Date() };
    messages = [...messages, message].slice(-KEPT);
    arrivals.emit('message', message);
  }

  const pages = (welcome: Welcome): Router =>
    Router()
      .get('/', (_request, response) => response.send(inboxPage(welcome)))
      .get('/messages', (_request, response) => {
        const send = (message: Message): void =>
          void response.write(`data: ${JSON.stringify(messageCard(message))}\n\n`);
        response.type('text/event-stream').flushHeaders();
        messages.forEach(send);
        arrivals.on('message', send);
        response.once('close', () => arrivals.off('message', send));
      })
      .get('/messages/:id', (request, response) => {
        const html = messages.find(({ id }) => id === request.params.id)?.html;
        if (html) response.set('Content-Security-Policy', "script-src 'none'").send(html);
        else response.sendStatus(404);
      })
      .use('/fonts', express.static(FONTS))
      .use(express.static(`${import.meta.dirname}/static`));

  return {
    addMail: ({ to, subject, text = '', html }) =>
      add({ channel: 'Email', to, title: subject, text, html: html || undefined }),
    addPush: ({ title, body, path }) =>
      add({ channel: 'Push', to: 'a signed-in device', title, text: body, path }),
    sms: { send: async ({ to, text }) => add({ channel: 'Text', to: formatPhone(to), text }) },
    pages,
  };
}
