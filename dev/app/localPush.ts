import { nanoid } from '@reduxjs/toolkit';
import { notificationFrames } from '@sikka/contract/notifications';
import type { AppParts } from '../../src/services';

const TOKEN_KEY = 'dev.pushToken';

/** Stands in for a push vendor: it raises what arrives over the socket, so only while the app runs. */
export const localPush: AppParts['push'] = ({ device: { tray, storage }, socket }) => {
  socket.on(notificationFrames.arrived, ({ notification }) => tray.show(notification));
  return {
    async register() {
      const token = (await storage.getItem(TOKEN_KEY)) ?? `local-${nanoid()}`;
      await storage.setItem(TOKEN_KEY, token);
      return token;
    },
    onOpen: tray.onOpen,
  };
};
