import type { Ad } from '@sikka/contract/ads';
import { Notice } from '../../components/ui';
import { useWords } from '../../i18n/format';

export function OwnerNotices({ ad }: { ad: Ad }) {
  const { t } = useWords();
  if (ad.hiddenReason)
    return <Notice written tone="danger" title={t('ad.hiddenTitle')} text={ad.hiddenReason} />;
  return (
    ad.duplicate &&
    ad.status !== 'sold' && <Notice tone="warning" text={t(`ad.duplicate.${ad.kind}`)} />
  );
}
