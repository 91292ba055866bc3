import { formatClass, formatDate } from '@earlybell/domain/format';
import { formatPhone } from '@earlybell/domain/phone';
import type { Mail } from '../../senders/senders';
import type { Settings } from '../../settings';
import { page, safe, styles, type Html } from './html';
import { wordsFor, type News } from './news';

export const UNSUBSCRIBE_PATH = '/api/unsubscribe';

type Fact = [label: string, value: string];

const factRow = ([label, value]: Fact): Html => safe`
<tr><td style="${styles.quiet};padding:6px 16px 6px 0;vertical-align:baseline;white-space:nowrap">${label}</td><td style="vertical-align:baseline;white-space:pre-line">${value}</td></tr>`;

export function writeMail(news: News, settings: Settings): Omit<Mail, 'to'> {
  const { title, opening, action, date, times, distance, path } = wordsFor(news);
  const link = settings.PUBLIC_URL + path;
  const help = `Questions? Reply to this email, or call dispatch at ${formatPhone(settings.DISPATCH_PHONE)}.`;
  // Notices come by email whatever the substitute chose, so only alerts offer to stop.
  const stopLink =
    news.kind === 'job_alert'
      ? `${settings.PUBLIC_URL}${UNSUBSCRIBE_PATH}/${news.unsubscribeToken}`
      : '';
  const stop = 'Stop job alerts by email';

  const facts = Object.entries({
    School: news.school.name,
    Address: news.school.address,
    Class: formatClass(news),
    Date: date,
    Days: news.dates.length > 1 && news.dates.map((day) => formatDate(day)).join('; '),
    Time: times,
    Distance: distance,
    Reason: news.cancelReason,
    Notes: news.status !== 'cancelled' && news.notes,
  }).filter((fact): fact is Fact => Boolean(fact[1]));

  return {
    subject: `${title}, ${date}`,
    text: [
      opening,
      facts.map((fact) => fact.join(': ')).join('\n'),
      `${action}: ${link}`,
      help,
      stopLink && `${stop}: ${stopLink}`,
    ].join('\n\n'),
    html: page(
      title,
      safe`<p>${opening}</p>
<table role="presentation" cellspacing="0">${facts.map(factRow)}</table>
<p><a href="${link}" style="${styles.button}">${action}</a></p>
<p style="${styles.quiet}">${help} ${stopLink && safe`<a href="${stopLink}" style="color:inherit">${stop}</a>`}</p>`,
    ),
    ...(stopLink && {
      headers: {
        'List-Unsubscribe': `<${stopLink}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    }),
  };
}
