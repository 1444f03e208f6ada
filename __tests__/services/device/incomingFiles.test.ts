import { readdirSync } from 'node:fs';
import { setImmediate as flushPromises } from 'node:timers/promises';

import { Linking } from 'react-native';

import { createIncomingFileSource, type OpenedFileModule } from '@/services/device/incomingFiles';
import { CONTAINER_PATH, resetNativeFileSystem, writeDeviceFile } from '@/test/nativeFileSystem';

jest.mock('expo-file-system', () => require('@/test/nativeFileSystem').loadExpoFileSystem());

const CONTENT_URI = 'content://com.example.mail/attachments/1234?account=7';

function writeInboxFile(name: string): string {
  return writeDeviceFile(`Documents/Inbox/${name}`, Uint8Array.of(1));
}

function createAndroidModule(overrides: Partial<OpenedFileModule> = {}): OpenedFileModule {
  return {
    getDisplayName: async () => 'Menu 100%.pdf',
    claimLaunchIntent: () => true,
    ...overrides,
  };
}

/** `nativeModule` is null on iOS. */
function launchApp(launchUri: string | null, nativeModule: OpenedFileModule | null = null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUri);
  const source = createIncomingFileSource(nativeModule);
  const handleUrl = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  const listener = jest.fn();
  return {
    listener,
    async subscribe() {
      const unsubscribe = source.subscribe(listener);
      await flushPromises();
      return unsubscribe;
    },
    async openUri(url: string) {
      handleUrl?.({ url });
      await flushPromises();
    },
  };
}

afterEach(resetNativeFileSystem);

describe('on iOS', () => {
  it('delivers the launch file with its decoded name', async () => {
    const uri = writeInboxFile('Łódź #2 100%.pdf');
    const app = launchApp(uri);
    await app.subscribe();

    expect(app.listener.mock.calls).toEqual([[{ uri, name: 'Łódź #2 100%.pdf', sizeBytes: null }]]);
  });

  it('does not repeat the launch file for a later subscriber', async () => {
    const app = launchApp(writeInboxFile('job.pdf'));
    (await app.subscribe())();
    await app.subscribe();

    expect(app.listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a launch file once when it also arrives as an event', async () => {
    const uri = writeInboxFile('job.pdf');
    const app = launchApp(uri);
    await app.openUri(uri);
    await app.subscribe();

    expect(app.listener).toHaveBeenCalledTimes(1);
  });

  it('delivers the same file each time it is opened while the app runs', async () => {
    const app = launchApp(null);
    await app.subscribe();
    await app.openUri(writeInboxFile('job.pdf'));
    await app.openUri(writeInboxFile('job.pdf'));

    expect(app.listener).toHaveBeenCalledTimes(2);
  });

  it('deletes the Inbox copies of earlier launches and keeps the launch file', async () => {
    writeInboxFile('abandoned.pdf');
    await launchApp(writeInboxFile('new job.pdf')).subscribe();

    expect(readdirSync(`${CONTAINER_PATH}/Documents/Inbox`)).toEqual(['new job.pdf']);
  });
});

describe('on Android', () => {
  it("delivers the launch file with the provider's display name", async () => {
    const app = launchApp(CONTENT_URI, createAndroidModule());
    await app.subscribe();

    expect(app.listener.mock.calls).toEqual([
      [{ uri: CONTENT_URI, name: 'Menu 100%.pdf', sizeBytes: null }],
    ]);
  });

  it.each([
    ['has no display name', () => Promise.resolve(null)],
    ['refuses the query', () => Promise.reject(new Error('java.lang.SecurityException'))],
  ])('uses a generic name when the provider %s', async (_, getDisplayName) => {
    const app = launchApp(CONTENT_URI, createAndroidModule({ getDisplayName }));
    await app.subscribe();

    expect(app.listener).toHaveBeenCalledWith(expect.objectContaining({ name: 'Shared file.pdf' }));
  });

  it('ignores a launch intent that Android repeats', async () => {
    const app = launchApp(CONTENT_URI, createAndroidModule({ claimLaunchIntent: () => false }));
    await app.subscribe();

    expect(app.listener).not.toHaveBeenCalled();
  });

  it('delivers the launch file of a new activity in the same process', async () => {
    const app = launchApp(CONTENT_URI, createAndroidModule());
    (await app.subscribe())();
    await app.subscribe();

    expect(app.listener).toHaveBeenCalledTimes(2);
  });
});

it('holds a file until there is a subscriber', async () => {
  const app = launchApp(null);
  (await app.subscribe())();
  await app.openUri(CONTENT_URI);
  expect(app.listener).not.toHaveBeenCalled();

  await app.subscribe();
  expect(app.listener).toHaveBeenCalledTimes(1);
});

it.each([
  'exp://localhost:8081',
  'app.dotgate://',
  'file:///data/user/0/app.dotgate/files/SQLite/dotgate.db',
])('ignores %s', async (uri) => {
  const app = launchApp(uri);
  await app.subscribe();
  await app.openUri(uri);

  expect(app.listener).not.toHaveBeenCalled();
});
