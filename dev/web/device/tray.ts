import type { NotificationTray } from '../../../src/device/types';
import { clearBanners, showBanner } from './banner';

const listeners = new Set<(link: string) => void>();

export const tray: NotificationTray = {
  requestPermission: async () => true,
  show: async ({ link, ...content }) =>
    showBanner({ ...content, onPress: () => listeners.forEach(listener => listener(link)) }),
  clear: async () => clearBanners(),
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
