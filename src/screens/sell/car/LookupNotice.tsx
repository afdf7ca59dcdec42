import { Notice } from '../../../components/ui';
import { useWords } from '../../../i18n/format';

const noticeProps = {
  pending: { icon: 'magnify' },
  failed: { icon: 'cloud-refresh-outline' },
  partial: { tone: 'warning' },
  complete: { tone: 'good', icon: 'check-circle-outline' },
} as const;

export function LookupNotice({ status }: { status: keyof typeof noticeProps }) {
  const { t } = useWords();
  return <Notice {...noticeProps[status]} text={t(`sell.lookup.${status}`)} />;
}
