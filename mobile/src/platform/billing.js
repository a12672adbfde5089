import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY, toIso } from '#domain/time.js';

export const TERM_DAYS = 30;

/** Billing in its local version, which charges nothing. A store's billing gives the same three calls. */
export function createBilling({ companyId, now }) {
  const key = `entitlement:${companyId}`;
  const getEntitlement = async () =>
    JSON.parse(await AsyncStorage.getItem(key)) ?? { active: false, expiresAt: null };

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase() {
      const expiresAt = toIso(Date.parse(now()) + TERM_DAYS * DAY);
      await AsyncStorage.setItem(key, JSON.stringify({ active: true, expiresAt }));
      return getEntitlement();
    },
  };
}
