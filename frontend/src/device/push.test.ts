const tap = (data: object) => ({ notification: { request: { content: { data } } } });

function loadPush({ os = 'ios', inExpoGo = false, eas = { projectId: 'sample-project' } as object } = {}) {
  const remove = jest.fn();
  const library = {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: 'ExponentPushToken[a]' })),
    getLastNotificationResponse: jest.fn(() => tap({ link: '/first' })),
    clearLastNotificationResponse: jest.fn(),
    addNotificationReceivedListener: jest.fn().mockReturnValue({ remove }),
    addNotificationResponseReceivedListener: jest.fn().mockReturnValue({ remove }),
  };
  const importLibrary = jest.fn(() => library);
  jest.resetModules();
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => inExpoGo }));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { eas } } }));
  jest.doMock('expo-notifications', importLibrary);
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  return { push: require('./push').push, library, importLibrary, remove };
}

test.each([{ inExpoGo: true }, { eas: {} }])(
  'with %j there is no push, and the library is not loaded',
  (build) => {
    const { push, importLibrary } = loadPush(build);
    expect(push).toBeNull();
    expect(importLibrary).not.toHaveBeenCalled();
  },
);

test("Android gets its channel before the prompt, and the token is the project's", async () => {
  const { push, library } = loadPush({ os: 'android' });
  library.requestPermissionsAsync.mockImplementation(() =>
    expect(library.setNotificationChannelAsync).toHaveBeenCalled(),
  );
  await push.askPermission();
  expect(library.requestPermissionsAsync).toHaveBeenCalled();
  expect(await push.token()).toBe('ExponentPushToken[a]');
  expect(library.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'sample-project' });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'unasked'],
  [{ granted: false, canAskAgain: false }, 'refused'],
])('permission %j is %s', async (answer, permission) => {
  const { push, library } = loadPush();
  library.getPermissionsAsync.mockResolvedValue(answer);
  expect(await push.permission()).toBe(permission);
});

test('the tap that started the app is reported and forgotten, and so are later ones', () => {
  const { push, library, remove } = loadPush();
  const opened = jest.fn();
  const stop = push.listen({ opened, arrived: jest.fn() });
  library.addNotificationResponseReceivedListener.mock.calls[0][0](tap({ link: '/second' }));
  expect(opened.mock.calls).toEqual([[{ link: '/first' }], [{ link: '/second' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  stop();
  expect(remove).toHaveBeenCalledTimes(2);
});
