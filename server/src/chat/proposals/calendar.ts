import { adTitle } from '@sikka/contract/adTitle';
import { appLinks, pathOfLink } from '@sikka/contract/notifications';
import { getOpenAppUrl } from '@sikka/contract/share';
import { HOUR, SECOND } from '@sikka/contract/time';
import type { Language } from '@sikka/contract/vocabulary';
import ical, { ICalAlarmType } from 'ical-generator';
import { Refusal } from '../../core/errors';
import type { Context } from '../../feature';
import type { ProposalRow } from './proposalRow';
import { requireAvailableAd } from './rules';
import { REMINDER_LEAD_MS } from './transitions';

const VIEWING_DURATION_MS = HOUR;
const titlePrefixes = { en: 'Viewing', ar: 'معاينة' };

export function renderCalendar(context: Context, row: ProposalRow, language: Language) {
  const { ads, cards, settings, now } = context;
  const ad = requireAvailableAd(ads.find(row.adId), row.kind);
  if (row.kind !== 'viewing' || row.status !== 'accepted') {
    throw new Refusal(409, 'viewingNotAccepted', `The status is "${row.status}", not "accepted".`);
  }
  const { lat, lng } = row;
  const chatUrl = getOpenAppUrl(settings.publicUrl, pathOfLink(appLinks.chat(row.conversationId)));

  const calendar = ical({ prodId: { company: 'Sikka', product: 'Sikka' } });
  calendar.createEvent({
    id: row.id,
    stamp: new Date(now()),
    start: new Date(row.startsAt),
    end: new Date(row.startsAt + VIEWING_DURATION_MS),
    summary: `${titlePrefixes[language]}: ${adTitle(cards.of(ad), language)}`,
    description: chatUrl,
    location:
      lat === null || lng === null
        ? null
        : { title: `${lat.toFixed(5)}, ${lng.toFixed(5)}`, geo: { lat, lon: lng } },
    alarms: [{ type: ICalAlarmType.display, trigger: REMINDER_LEAD_MS / SECOND }],
  });
  return calendar.toString();
}
