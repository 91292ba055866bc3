import { oneLine, wordsFor, type News } from './news';

const SEGMENT = 160;
const SHORTEST_SCHOOL = 10;

/**
 * Keeps to the characters that ASCII and GSM's basic table share. One from outside the table
 * would shrink a segment to 70, and one from outside ASCII would depend on the gateway's charset.
 */
const toGsm = (text: string): string =>
  oneLine(text.normalize('NFKD'))
    .replace(/\p{Mark}/gu, '')
    .replace(/[‘’ʻ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/ ?\p{Dash} ?/gu, '-')
    .replace(/[^ -Z_a-z]/gu, '?');

const shorten = (text: string, most: number): string =>
  text.length <= most ? text : `${text.slice(0, Math.max(most - 1, 1)).trimEnd()}.`;

/** One segment. The school's name gives way first, then the subject, and never the link. */
export function writeText(news: News, publicUrl: string): string {
  const { headline, date, times, distance, path } = wordsFor(news);
  const link = ` ${publicUrl}${path}`;
  const lead = news.kind === 'job_alert' ? 'Earlybell:' : `Earlybell: ${headline}:`;
  const when = `${date.replace(',', '')} ${times.replace(/ (?=[AP]M)/g, '')}`;
  const details = toGsm([when, distance].filter(Boolean).join(', '));
  const sentence = (subject: string, school: string): string =>
    `${lead} ${subject} at ${school}, ${details}`;

  const room = SEGMENT - link.length - sentence('', '').length;
  const subject = toGsm(news.subject);
  const school = shorten(toGsm(news.school.name), Math.max(room - subject.length, SHORTEST_SCHOOL));
  return (
    sentence(shorten(subject, room - school.length), school).slice(0, SEGMENT - link.length) + link
  );
}
