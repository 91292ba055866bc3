import { expect, test } from 'vitest';
import { messageCard } from './page';

const cardOf = (text: string) =>
  messageCard({ id: '1', at: new Date(0), channel: 'Email', to: text, title: text, text });

test('markup in a message stays text', () => {
  const card = cardOf('<img src=x onerror=alert(1)> http://localhost:3000/a"><img src=x>');
  expect(card).not.toContain('<img');
  expect(card).toContain('&lt;img src=x onerror=alert(1)&gt;');
});

test('a link opens on the inbox’s own origin, and a code can be copied', () => {
  const card = cardOf('Your code is 041973. See http://localhost:3000/jobs/123456-ab.');
  expect(card).toContain('<a href="/jobs/123456-ab"');
  expect(card.match(/(?<=class="copy"[^>]*>)\d+/g)).toEqual(['041973']);
});
