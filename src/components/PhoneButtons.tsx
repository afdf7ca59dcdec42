import { Linking, StyleSheet } from 'react-native';
import { useToast } from '../hooks/useToast';
import { useWithAccount } from '../hooks/useWithAccount';
import { leftToRight, useWords } from '../i18n/format';
import { Button, Row } from './ui';

/** `phone` is in E.164 format. */
type UrlBuilder = (phone: string) => string;

const buildCallUrl: UrlBuilder = phone => `tel:${phone}`;

interface Props {
  whatsAppMessage: string;
  /** Called for each tap, once the user has signed in. */
  fetchPhone(): Promise<string | null>;
}

export function PhoneButtons({ whatsAppMessage, fetchPhone }: Props) {
  const { t } = useWords();
  const toast = useToast();
  const withAccount = useWithAccount();

  // Unlike the whatsapp: scheme, wa.me also opens WhatsApp Business, or else the browser.
  const buildWhatsAppUrl: UrlBuilder = phone =>
    `https://wa.me/${phone.replace('+', '')}?text=${encodeURIComponent(whatsAppMessage)}`;

  async function openContactUrl(buildUrl: UrlBuilder) {
    const phone = await fetchPhone();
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
