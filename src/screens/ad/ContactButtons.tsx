import type { Ad } from '@sikka/contract/ads';
import { PhoneButtons } from '../../components/PhoneButtons';
import { useWords } from '../../i18n/format';
import { adsApi } from '../../store/api/ads';
import { myAdsApi } from '../../store/api/myAds';

export function ContactButtons({ ad }: { ad: Ad }) {
  const { t, format } = useWords();
  const [fetchAd] = adsApi.useLazyAdQuery();
  const [recordCall] = myAdsApi.useRecordCallMutation();

  async function fetchPhone() {
    // Not awaited, because a call must also work offline.
    void recordCall({ id: ad.id });
    // After a sign-in, `ad` is still the guest's response, which has no phone number.
    return ad.phone ?? (await fetchAd({ id: ad.id }).unwrap()).phone;
  }

  return (
    <PhoneButtons
      whatsAppMessage={t('ad.whatsAppMessage', { title: format.title(ad), url: ad.shareUrl })}
      fetchPhone={fetchPhone}
    />
  );
}
