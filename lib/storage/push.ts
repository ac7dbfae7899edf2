import * as z from 'zod';
import { PUSH_PROBLEMS } from '../push/problem';
import { createSetting } from './collection';

const pushSettingsSchema = z.object({
  enabled: z.boolean(),
  /** Empty until one is set. Its key is in the keychain. */
  relayUrl: z.string(),
  /** The token that the relay may hold. It stays after push is turned off, until the relay has been told. */
  deviceToken: z.object({ platform: z.enum(['ios', 'android']), token: z.string() }).nullable(),
  registeredAt: z.string().nullable(),
  lastError: z.enum(PUSH_PROBLEMS).nullable(),
  /** The relay's own words for `lastError`, when it gave any. */
  relayMessage: z.string(),
});
export type PushSettings = z.infer<typeof pushSettingsSchema>;

export const NO_PUSH: PushSettings = {
  enabled: false,
  relayUrl: '',
  deviceToken: null,
  registeredAt: null,
  lastError: null,
  relayMessage: '',
};

export const pushSetting = createSetting('push', pushSettingsSchema, NO_PUSH);
