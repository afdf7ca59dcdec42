import type { PlateAd } from '@sikka/contract/ads';
import { formatPlateCode } from '@sikka/contract/keySpecs';
import { Button, Notice } from '../../components/ui';
import { useUser } from '../../hooks/store';
import { useWords } from '../../i18n/format';
import { useStack } from '../../navigation/routes';

/** The hidden code, which only the seller and moderators receive, and the seller's shortcut. */
export function PlateOwnerSection({ ad }: { ad: PlateAd }) {
  const { t, format } = useWords();
  const stack = useStack();
  const isOwnActiveAd = useUser()?.id === ad.sellerId && ad.status === 'active';
  const { emirate, plateType, hideCode, hiddenCode } = ad;
  const code = hiddenCode ?? ad.code;

  return (
    <>
      {hiddenCode !== undefined && (
        <Notice
          tone="neutral"
          title={t('plate.hiddenCodeTitle', { code: formatPlateCode(code, format.language) })}
          text={t('plate.hiddenCodeIntro')}
        />
      )}
      {isOwnActiveAd && (
        <Button
          look="tinted"
          icon="plus"
          label={t('plate.addAnother')}
          onPress={() =>
            stack.push('SellPlate', { defaults: { emirate, plateType, code, hideCode } })
          }
        />
      )}
    </>
  );
}
