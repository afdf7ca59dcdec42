import type { Conversation } from '@sikka/contract/chat';
import { MB } from '@sikka/contract/limits';
import dayjs from 'dayjs';
import { useWords } from '../../i18n/format';

const isDaysAgo = (time: number, days: number) => dayjs().subtract(days, 'day').isSame(time, 'day');

/** The usual words, and those that only chats need. */
export function useChatWords() {
  const { t, format } = useWords();

  function day(time: number) {
    if (isDaysAgo(time, 0)) return t('chat.today');
    if (isDaysAgo(time, 1)) return t('chat.yesterday');
    const date = dayjs(time).locale(format.language);
    if (date.isAfter(dayjs().subtract(1, 'week'), 'day')) return date.format('dddd');
    return date.isAfter(dayjs().subtract(6, 'month')) ? date.format('D MMM') : format.date(time);
  }

  return {
    t,
    format,
    day,
    clockOrDay: (time: number) => (isDaysAgo(time, 0) ? format.clock(time) : day(time)),
    partnerName: ({ partner }: Conversation) => partner?.displayName ?? t('chat.deletedUser'),
    size: (bytes: number) =>
      bytes < MB
        ? t('chat.kilobytes', { value: Math.ceil(bytes / 1024) })
        : t('chat.megabytes', { value: Number((bytes / MB).toFixed(1)) }),
  };
}
