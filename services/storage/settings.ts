import { z } from 'zod';

import { UNITS, type Units } from '@/domain/resolution';
import type { KeyValueStore } from '@/services/platform';

import { createJsonSchema } from './rowValidation';

export interface Settings {
  units: Units;
}

const DEFAULT_SETTINGS: Settings = { units: 'in' };

const SETTINGS_KEY = 'settings';
const storedSettingsSchema = createJsonSchema(z.object({ units: z.enum(UNITS) }));

/** Resolves to the defaults if the stored value is absent, invalid or unreadable. */
export async function loadSettings(keyValueStore: KeyValueStore): Promise<Settings> {
  // A lost preference must not keep the audits from opening.
  const text = await keyValueStore.getItem(SETTINGS_KEY).catch(() => null);
  return storedSettingsSchema.safeParse(text).data ?? DEFAULT_SETTINGS;
}

export function saveSettings(keyValueStore: KeyValueStore, settings: Settings): Promise<void> {
  return keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
