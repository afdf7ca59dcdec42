import type { NotificationTray } from '../device/types';

/** The device's tray, less the notifications for what the user is already looking at. */
export function createBanners(tray: NotificationTray) {
  let isInView = (_link: string) => false;
  const show: NotificationTray['show'] = async notification => {
    if (!isInView(notification.link)) await tray.show(notification);
  };
  return {
    tray: { ...tray, show },
    holdBackWhen(test: typeof isInView) {
      isInView = test;
    },
  };
}
