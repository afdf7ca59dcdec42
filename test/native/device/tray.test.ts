import { nativeModules } from '../../support/native/nativeModules';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createTray } from '../../../src/device/native/tray';

const { NotifeeApiModule } = nativeModules;

const link = 'sikka://chat/1';
const notification = { id: '1', data: { link } };

const emitEvent = type =>
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });

let tray;

async function collectOpenedLinks() {
  const links = [];
  const unsubscribe = tray.onOpen(openedLink => links.push(openedLink));
  await flushPromises();
  return { links, unsubscribe };
}

beforeEach(() => {
  NotifeeApiModule.getInitialNotification.mockResolvedValue(null);
  NotifeeApiModule.displayNotification.mockResolvedValue();
  tray = createTray();
});

test.each([
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('requestPermission maps %s to %p', async (status, expected) => {
  NotifeeApiModule.requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await tray.requestPermission()).toBe(expected);
});

test('show attaches the link', async () => {
  await tray.show({ id: '1', title: 'Omar', body: 'Hello', link });

  expect(NotifeeApiModule.displayNotification.mock.lastCall[0]).toMatchObject(notification);
});

test('show escapes HTML only on Android, which renders it', async () => {
  await tray.show({ id: '1', title: 'Omar', body: '<b>A & B', link });

  expect(NotifeeApiModule.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b>A &amp; B', ios: '<b>A & B' }),
  );
});

test('clear cancels the displayed notifications', async () => {
  await tray.clear();

  expect(NotifeeApiModule.cancelDisplayedNotifications).toHaveBeenCalled();
});

test.each([
  ['PRESS', [link]],
  ['DISMISSED', []],
  ['DELIVERED', []],
])('a %s event opens %j', async (type, expected) => {
  const { links } = await collectOpenedLinks();

  emitEvent(EventType[type]);

  expect(links).toEqual(expected);
});

describe('a tap that starts the app', () => {
  test('is opened from the initial notification', async () => {
    NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });

    expect((await collectOpenedLinks()).links).toEqual([link]);
  });

  test('is opened from an event that precedes the subscription', async () => {
    emitEvent(EventType.PRESS);

    expect((await collectOpenedLinks()).links).toEqual([link]);
  });

  test('is opened once when both report it', async () => {
    NotifeeApiModule.getInitialNotification.mockResolvedValue({ notification });
    emitEvent(EventType.PRESS);

    expect((await collectOpenedLinks()).links).toEqual([link]);
  });

  test('is not replayed to a later subscriber', async () => {
    emitEvent(EventType.PRESS);
    (await collectOpenedLinks()).unsubscribe();

    expect((await collectOpenedLinks()).links).toEqual([]);
  });
});
