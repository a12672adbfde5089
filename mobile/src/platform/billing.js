import AsyncStorage from '@react-native-async-storage/async-storage';
import { outlasts } from '#domain/accounts/plan.js';
import { DAY, toIso } from '#domain/time.js';

export const TERM_DAYS = 30;

/**
 * Billing in its local version, which charges nothing. A store's billing gives the same three calls.
 * A store would know of purchases on other devices; here `fetchReported` asks the server for them.
 */
export function createBilling({ companyId, now, fetchReported }) {
  const key = `entitlement:${companyId}`;
  const getEntitlement = async () =>
    JSON.parse(await AsyncStorage.getItem(key)) ?? { active: false, expiresAt: null };
  const keep = (entitlement) =>
    AsyncStorage.setItem(key, JSON.stringify(entitlement)).then(getEntitlement);

  return {
    getEntitlement,
    purchase: () => keep({ active: true, expiresAt: toIso(Date.parse(now()) + TERM_DAYS * DAY) }),
    async restore() {
      const [own, reported] = await Promise.all([getEntitlement(), fetchReported()]);
      return outlasts(reported, own) ? keep(reported) : own;
    },
  };
}
