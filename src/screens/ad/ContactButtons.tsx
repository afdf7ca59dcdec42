import type { Ad } from '@sikka/contract/ads';
import { Linking, StyleSheet } from 'react-native';
import { Button, Row } from '../../components/ui';
import { useToast } from '../../hooks/useToast';
import { useWithAccount } from '../../hooks/useWithAccount';
import { leftToRight, useWords } from '../../i18n/format';
import { adsApi } from '../../store/api/ads';

/** `phone` is in E.164 format. */
type UrlBuilder = (phone: string) => string;

const buildCallUrl: UrlBuilder = phone => `tel:${phone}`;

export function ContactButtons({ ad }: { ad: Ad }) {
  const { t, format } = useWords();
  const toast = useToast();
  const withAccount = useWithAccount();
  const [fetchAd] = adsApi.useLazyAdQuery();

  // Unlike the whatsapp: scheme, wa.me also opens WhatsApp Business, or else the browser.
  const buildWhatsAppUrl: UrlBuilder = phone => {
    const message = t('ad.whatsAppMessage', { title: format.title(ad), url: ad.shareUrl });
    return `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(message)}`;
  };

  async function openContactUrl(buildUrl: UrlBuilder) {
    // After a sign-in, `ad` is still the guest's response, which has no phone number.
    const phone = ad.phone ?? (await fetchAd({ id: ad.id }).unwrap()).phone;
    if (!phone) return toast.show(t('ad.noPhone'));
    // `openURL` rejects if no app handles the URL, and on iOS if the call prompt is cancelled.
    await Linking.openURL(buildUrl(phone)).catch(() =>
      toast.show(t('ad.sellerPhone', { phone: leftToRight(phone) })),
    );
  }

  const contactSeller = (buildUrl: UrlBuilder) =>
    withAccount(() => openContactUrl(buildUrl).catch(toast.error));

  return (
    <Row wrap>
      <Button
        small
        look="tinted"
        icon="phone-outline"
        label={t('ad.call')}
        onPress={() => contactSeller(buildCallUrl)}
        style={styles.button}
      />
      <Button
        small
        look="tinted"
        icon="whatsapp"
        label={t('ad.whatsApp')}
        onPress={() => contactSeller(buildWhatsAppUrl)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
