import { useEffect } from 'react';
import { isSubscribed, outlasts, planAllows } from '#domain/accounts/plan.js';
import { createBilling } from '@/platform/billing';
import { reportError } from '@/platform/report-error';
import * as account from '@/services/account';
import { online, useRead } from './behaviours';
import { device, useNow, useSession } from './device';
import { showPaywall } from './feedback';
import { useReachable } from './sync';

const report = online(account.reportEntitlement);
const fetchReported = async () => (await device.send(account.company())).entitlement;
const billingOf = (companyId) => createBilling({ companyId, now: device.now, fetchReported });

export const useUsage = () => useRead(account.usage());

export function usePlan() {
  const { id, entitlement } = useSession().company;
  const now = useNow();
  return {
    entitlement,
    subscribed: isSubscribed(entitlement, now),

    /** Does `proceed` if the company may have `total` of a thing, or else once it has subscribed. */
    within: (thing, total, proceed) =>
      planAllows(entitlement, now, thing, total) ? proceed() : showPaywall(thing, proceed),

    purchase: async () => report(await billingOf(id).purchase()),

    async restore() {
      const restored = await billingOf(id).restore();
      if (!isSubscribed(restored, now)) throw new Error('There is no current purchase to restore.');
      return report(restored);
    },
  };
}

/** Reports a purchase that was made while the server could not be told. */
export function usePurchaseReport() {
  const { company, owner } = useSession();
  const reachable = useReachable();
  const { active, expiresAt } = company.entitlement;

  useEffect(() => {
    if (!owner || !reachable) return;
    billingOf(company.id)
      .getEntitlement()
      .then((own) => outlasts(own, { active, expiresAt }) && report(own))
      // It is tried again when the server next comes within reach.
      .catch(reportError);
  }, [owner, reachable, company.id, active, expiresAt]);
}
