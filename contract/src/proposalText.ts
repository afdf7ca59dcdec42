import { formatAed } from './format';
import type { ProposalContent, ProposalEvent, ProposalKind } from './proposals';
import { formatUaeDateTime } from './uaeTime';
import type { Language, Localised } from './vocabulary';

const eventLabels: Record<ProposalKind, Partial<Record<ProposalEvent, Localised>>> = {
  offer: {
    proposed: { en: 'Offer', ar: 'عرض سعر' },
    autoDeclined: { en: 'Offer declined automatically', ar: 'رُفض العرض تلقائيًا' },
    accepted: { en: 'Offer accepted', ar: 'تم قبول العرض' },
    declined: { en: 'Offer declined', ar: 'تم رفض العرض' },
    withdrawn: { en: 'Offer withdrawn', ar: 'تم سحب العرض' },
    cancelled: { en: 'Reservation released', ar: 'تم إلغاء الحجز' },
  },
  viewing: {
    proposed: { en: 'Viewing', ar: 'موعد معاينة' },
    accepted: { en: 'Viewing confirmed', ar: 'تم تأكيد المعاينة' },
    declined: { en: 'Viewing declined', ar: 'تم رفض الموعد' },
    withdrawn: { en: 'Viewing withdrawn', ar: 'تم سحب الموعد' },
    cancelled: { en: 'Viewing cancelled', ar: 'تم إلغاء المعاينة' },
  },
};

export const formatTerms = (content: ProposalContent, language: Language) =>
  content.kind === 'offer'
    ? formatAed(content.amountAed, language)
    : formatUaeDateTime(Date.parse(content.startsAt), language);

/** One line, such as "Offer accepted: AED 70,000". */
export function describeProposal(
  content: ProposalContent,
  event: ProposalEvent,
  language: Language,
) {
  return `${eventLabels[content.kind][event]?.[language]}: ${formatTerms(content, language)}`;
}
