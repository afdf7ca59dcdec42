import type { Ad } from '@sikka/contract/ads';
import { PhoneButtons } from '../../components/PhoneButtons';
import { useWords } from '../../i18n/format';
import { adsApi } from '../../store/api/ads';

export function ContactButtons({ ad }: { ad: Ad }) {
  const { t, format } = useWords();
  const [fetchAd] = adsApi.useLazyAdQuery();

  // After a sign-in, `ad` is still the guest's response, which has no phone number.
  const fetchPhone = async () => ad.phone ?? (await fetchAd({ id: ad.id }).unwrap()).phone;

  return (
    <PhoneButtons
      whatsAppMessage={t('ad.whatsAppMessage', { title: format.title(ad), url: ad.shareUrl })}
      fetchPhone={fetchPhone}
    />
  );
}
