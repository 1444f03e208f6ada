import type { KeyValueStore } from '@/services/platform';
import { loadSettings, saveSettings } from '@/services/storage/settings';

function createStore(initialText: string | null): KeyValueStore {
  const values = new Map([['settings', initialText]]);
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

it('loads the units that were saved', async () => {
  const store = createStore(null);
  await saveSettings(store, { units: 'mm' });
  expect(await loadSettings(store)).toEqual({ units: 'mm' });
});

it('loads the format of the first release', async () => {
  expect(await loadSettings(createStore('{"units":"mm"}'))).toEqual({ units: 'mm' });
});

it.each([null, '{', 'null', '{"units":"cm"}'])('defaults to inches for %j', async (text) => {
  expect(await loadSettings(createStore(text))).toEqual({ units: 'in' });
});
