import { randomUUID } from 'node:crypto';

import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from '@/modules/push/push-service';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { LOW: 2, HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    createChannels: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const VOTE = {
  notificationId: randomUUID(),
  userId: randomUUID(),
  type: 'vote',
  targetId: randomUUID(),
};

const createPush = (data, { date = 1000, body = 'Body' } = {}) => ({
  date,
  request: { content: { title: 'Title', body, data } },
});
const emitEvent = (addListener, event) => addListener.mock.lastCall[0](event);
const receivePush = (push) => emitEvent(Notifications.addNotificationReceivedListener, push);
const tapSystemPush = (notification) =>
  emitEvent(Notifications.addNotificationResponseReceivedListener, { notification });
const getDisplayed = () => notifee.displayNotification.mock.calls.map(([displayed]) => displayed);
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function collectEvents(subscribe) {
  const events = [];
  subscribe((data) => events.push(data));
  return events;
}

async function registerService() {
  const service = createPushService();
  const tokens = [];
  await service.register({
    userId: VOTE.userId,
    channelNames: { activity: 'Atividade', contest: 'Concurso' },
    onToken: (token) => tokens.push(token),
  });
  return { service, tokens };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });
});

describe('registration', () => {
  test('reports each token once', async () => {
    const { tokens } = await registerService();
    emitEvent(Notifications.addPushTokenListener, { type: 'ios', data: 'first' });
    emitEvent(Notifications.addPushTokenListener, { type: 'ios', data: 'second' });
    expect(tokens).toEqual([
      { token: 'first', platform: 'ios' },
      { token: 'second', platform: 'ios' },
    ]);
  });

  test('creates an audible and a silent channel with the given names', async () => {
    await registerService();
    expect(notifee.createChannels.mock.lastCall[0]).toMatchObject([
      { id: 'activity', name: 'Atividade', sound: 'default' },
      { id: 'contest', name: 'Concurso', importance: AndroidImportance.LOW },
    ]);
  });

  test('reports no token after unregistering', async () => {
    const { service, tokens } = await registerService();
    await service.unregister();
    emitEvent(Notifications.addPushTokenListener, { type: 'ios', data: 'second' });
    expect(tokens).toHaveLength(1);
  });

  test('unregistering offline still clears the shown notifications', async () => {
    const { service } = await registerService();
    Notifications.unregisterForNotificationsAsync.mockRejectedValue(new Error('Offline'));
    await service.unregister();
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });
});

describe('a push in the foreground', () => {
  test('reaches onReceive', async () => {
    const { service } = await registerService();
    const received = collectEvents(service.onReceive);
    receivePush(createPush(VOTE));
    expect(received).toEqual([VOTE]);
  });

  test('is shown by notifee and not by Expo', async () => {
    await registerService();
    receivePush(createPush(VOTE));
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(getDisplayed()).toMatchObject([{ title: 'Title', body: 'Body' }]);
    expect(Object.values(await handler.handleNotification())).not.toContain(true);
  });

  test('replaces an earlier vote push of the same submission only', async () => {
    await registerService();
    receivePush(createPush(VOTE));
    receivePush(createPush({ ...VOTE, notificationId: randomUUID() }));
    receivePush(createPush({ ...VOTE, notificationId: randomUUID(), targetId: randomUUID() }));
    const [first, second, third] = getDisplayed();
    expect(second.id).toBe(first.id);
    expect(third.id).not.toBe(first.id);
  });

  test('is silent for a result', async () => {
    await registerService();
    receivePush(createPush({ ...VOTE, type: 'result' }));
    const [{ android, ios }] = getDisplayed();
    expect([android.channelId, ios.sound]).toEqual(['contest', undefined]);
  });

  test('is dropped when it is for another user', async () => {
    const { service } = await registerService();
    const received = collectEvents(service.onReceive);
    receivePush(createPush({ ...VOTE, userId: randomUUID() }));
    expect([...received, ...getDisplayed()]).toEqual([]);
  });

  test.each([
    ['android', '&lt;b&gt;salt &amp; oil'],
    ['ios', '<b>salt & oil'],
  ])('shows markup as typed on %s', async (platform, expectedBody) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await registerService();
    receivePush(createPush(VOTE, { body: '<b>salt & oil' }));
    expect(getDisplayed()[0].body).toBe(expectedBody);
  });
});

describe('a tap', () => {
  test('delivered twice opens once', () => {
    const opened = collectEvents(createPushService().onOpen);
    tapSystemPush(createPush(VOTE));
    tapSystemPush(createPush(VOTE));
    expect(opened).toEqual([VOTE]);
  });

  test('on a later push of the same grouped notification opens again', () => {
    const opened = collectEvents(createPushService().onOpen);
    tapSystemPush(createPush(VOTE, { date: 1000 }));
    tapSystemPush(createPush(VOTE, { date: 31_000 }));
    expect(opened).toEqual([VOTE, VOTE]);
  });

  test.each([
    ['onForegroundEvent', EventType.PRESS, [VOTE]],
    ['onBackgroundEvent', EventType.PRESS, [VOTE]],
    ['onForegroundEvent', EventType.DISMISSED, []],
  ])('from notifee.%s opens only for a press (type %i)', async (source, type, expectedOpens) => {
    const { service } = await registerService();
    const opened = collectEvents(service.onOpen);
    receivePush(createPush(VOTE));
    emitEvent(notifee[source], { type, detail: { notification: getDisplayed()[0] } });
    expect(opened).toEqual(expectedOpens);
  });

  test('that launched the app reaches only the first listener', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: createPush(VOTE) });
    const service = createPushService();
    expect(collectEvents(service.onOpen)).toEqual([VOTE]);
    expect(collectEvents(service.onOpen)).toEqual([]);
  });

  test('that launched the app from a notifee notification opens', async () => {
    const notification = { data: { ...VOTE, deliveredAt: '1000' } };
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const service = createPushService();
    await flushPromises();
    expect(collectEvents(service.onOpen)).toEqual([VOTE]);
  });

  test.each([
    ['no data', undefined],
    ['an unknown type', { ...VOTE, type: 'follow' }],
    ['a targetId that is no UUID', { ...VOTE, targetId: '../settings' }],
  ])('with %s is dropped', (_, data) => {
    const opened = collectEvents(createPushService().onOpen);
    tapSystemPush(createPush(data));
    expect(opened).toEqual([]);
  });
});
