import type { PublicUser } from '@sikka/contract/accounts';
import type { AdCard } from '@sikka/contract/ads';
import { adTitle } from '@sikka/contract/adTitle';
import { preserveRunOrder } from '@sikka/contract/bidi';
import { formatAed, formatKm, formatNumber } from '@sikka/contract/format';
import { appLinks } from '@sikka/contract/notifications';
import { formatOpeningHours } from '@sikka/contract/openingHours';
import { getPreviewImageUrl, getShareUrl, getShopUrl } from '@sikka/contract/share';
import type { Shop } from '@sikka/contract/shops';
import { languageOfText } from '@sikka/contract/textLanguage';
import { labelOf, type Language } from '@sikka/contract/vocabulary';
import { renderTemplate } from '../share/pages';
import { renderPlateSvg } from '../share/plateSvg';
import { PREVIEW_SIZE } from '../share/previewImage';

export const shopPageStrings = {
  en: {
    licenceChecked: 'Licence checked',
    directions: 'Directions',
    openingHours: 'Opening hours',
    formatAdCount: (count: string) => `${count} on sale`,
    appHint: 'Search the stock, call or WhatsApp in the Sikka app.',
    notFound: {
      title: 'This shop is no longer available',
      text: 'There are more cars and plates in the app.',
    },
  },
  ar: {
    licenceChecked: 'رخصة موثّقة',
    directions: 'الاتجاهات',
    openingHours: 'ساعات العمل',
    formatAdCount: (count: string) => `المعروض للبيع: ${count}`,
    appHint: 'ابحث في المعروض واتصل أو راسل عبر واتساب من تطبيق سكة.',
    notFound: { title: 'لم يعد هذا المعرض متاحًا', text: 'تجد سيارات ولوحات أخرى في التطبيق.' },
  },
};

interface ShopPage {
  seller: PublicUser;
  activeAdCount: number;
  shop: Shop;
  newestAds: AdCard[];
}

const buildDirectionsUrl = ({ lat, lng }: NonNullable<Shop['pin']>) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;

const formatUserText = (text: string) => {
  const isRtl = languageOfText(text) === 'ar';
  return { text: preserveRunOrder(text, isRtl), direction: isRtl ? 'rtl' : 'ltr' };
};

export function renderShopPage(
  { seller, shop, activeAdCount, newestAds }: ShopPage,
  language: Language,
  publicUrl: string,
) {
  const labels = shopPageStrings[language];
  const adCount = labels.formatAdCount(formatNumber(activeAdCount));
  const [newestAd] = newestAds;

  const presentTile = (ad: AdCard) => ({
    url: getShareUrl(publicUrl, ad.id),
    title: preserveRunOrder(adTitle(ad, language), language === 'ar'),
    price: ad.priceAed === null ? '' : formatAed(ad.priceAed, language),
    mileage: ad.kind === 'car' && ad.mileageKm !== null ? formatKm(ad.mileageKm, language) : '',
    coverUrl: ad.kind === 'car' ? ad.cover?.url : null,
    plateSvg: ad.kind === 'plate' ? renderPlateSvg(ad) : null,
  });

  return renderTemplate('shop', language, {
    seller,
    labels,
    adCount,
    shareUrl: getShopUrl(publicUrl, seller.id),
    title: seller.displayName,
    documentTitle: seller.displayName,
    summary: [adCount, shop.address].filter(Boolean).join(' · '),
    previewImage: newestAd && { url: getPreviewImageUrl(publicUrl, newestAd.id), ...PREVIEW_SIZE },
    sellerType: labelOf('sellerType', 'trader', language),
    description: formatUserText(shop.description),
    address: formatUserText(shop.address),
    directionsUrl: shop.pin && buildDirectionsUrl(shop.pin),
    openingHours: formatOpeningHours(shop.openingHours, language),
    tiles: newestAds.map(presentTile),
    appLink: appLinks.seller(seller.id),
  });
}
