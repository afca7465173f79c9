import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Each key is also a URL parameter of the browser build. */
export const phoneConditionsSchema = v.object({
  photoAccess: v.fallback(v.picklist(['granted', 'limited', 'denied']), 'granted'),
  notifications: v.fallback(v.picklist(['granted', 'denied']), 'granted'),
  storage: v.fallback(v.picklist(['available', 'full']), 'available'),
  decoder: v.fallback(v.picklist(['working', 'hanging', 'failing']), 'working'),
  archive: v.fallback(v.picklist(['working', 'paused', 'pausedAtSave', 'failing']), 'working'),
});

/** States of a phone that a browser does not reach by itself. The stand-ins read them. */
export type PhoneConditions = StoreApi<v.InferOutput<typeof phoneConditionsSchema>>;

export function createPhoneConditions(parameters: URLSearchParams): PhoneConditions {
  return createStore(() => v.parse(phoneConditionsSchema, Object.fromEntries(parameters)));
}
