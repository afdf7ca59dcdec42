import type { SellerProfile } from '@sikka/contract/sellers';
import { PhoneButtons } from '../../components/PhoneButtons';
import { useWords } from '../../i18n/format';
import { shopsApi } from '../../store/api/shops';

export function ShopPhoneButtons({ seller }: { seller: SellerProfile }) {
  const { t } = useWords();
  const [revealPhone] = shopsApi.useRevealShopPhoneMutation();
  return (
    <PhoneButtons
      whatsAppMessage={t('shop.whatsAppMessage', { url: seller.shareUrl })}
      fetchPhone={async () => (await revealPhone({ id: seller.id }).unwrap()).phone}
    />
  );
}
