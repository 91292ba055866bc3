import type { PushContent } from '@earlybell/domain/contract/alerts';
import { wordsFor, type News } from './news';

export function writePush(news: News): PushContent {
  const { title, date, times, distance, path } = wordsFor(news);
  return {
    title,
    body: [date, times, distance].filter(Boolean).join(' · '),
    path,
  };
}
