import type { Device } from '../../../src/device/types';
import { showBanner } from './banner';
import { pageLanguage } from './locale';

const copied = { en: 'Link copied', ar: 'تم نسخ الرابط' };
const refused = { en: 'The browser refused to copy this link', ar: 'رفض المتصفح نسخ هذا الرابط' };

export const share: Device['share'] = async ({ url }) => {
  const outcome = await navigator.clipboard.writeText(url).then(
    () => copied,
    () => refused,
  );
  showBanner({ id: 'share', title: outcome[pageLanguage()], body: url });
};
