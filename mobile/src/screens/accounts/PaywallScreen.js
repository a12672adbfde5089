import { FREE_PLAN, PLAN_MESSAGES } from '#domain/accounts/plan.js';
import { formatInstant } from '#domain/time.js';
import {
  Badge,
  Button,
  Callout,
  Card,
  Fact,
  Headline,
  Loaded,
  Meter,
  Page,
  Section,
} from '@/components';
import { useSession } from '@/hooks/device';
import { leavePaywall, toast } from '@/hooks/feedback';
import { usePlan, useUsage } from '@/hooks/plan';
import { TERM_DAYS } from '@/platform/billing';

const BENEFITS = [
  'Any number of boats and activities',
  'Any number of bookings',
  'The public calendar for hotel partners',
  'One-tap reminders',
  'Seats held for hotels, or for selling with no signal',
];
const COUNTED = { boats: 'Boats', activities: 'Activities', bookings: 'Month’s bookings' };

const FreePlan = () => (
  <Section title="Your free plan">
    <Loaded of={useUsage()}>
      {(usage) => (
        <Card>
          {Object.entries(COUNTED).map(([thing, label]) => (
            <Meter key={thing} label={label} value={usage[thing]} of={FREE_PLAN[thing]} />
          ))}
        </Card>
      )}
    </Loaded>
  </Section>
);

export function PaywallScreen({ route }) {
  const { owner, company } = useSession();
  const { subscribed, entitlement, purchase, restore } = usePlan();
  const reason = PLAN_MESSAGES[route.params?.limit];

  function finish() {
    toast('The full plan is on');
    return leavePaywall();
  }

  const unlimited = subscribed && !entitlement.expiresAt;
  const footer = owner && !unlimited && (
    <>
      <Button
        kind="main"
        label={subscribed ? `Renew for ${TERM_DAYS} days from now` : 'Subscribe'}
        onPress={() => purchase().then(finish)}
      />
      <Button label="Restore purchase" onPress={() => restore().then(finish)} />
    </>
  );

  return (
    <Page title="Subscription" footer={footer}>
      {reason && !subscribed && <Callout title={reason} />}
      {reason && subscribed && (
        <Callout tone="green" title="The full plan is on. Carry on" onPress={leavePaywall} />
      )}
      {!owner && !subscribed && <Callout tone="blue" title="Ask the Owner to subscribe" />}
      <Card testID="paywall">
        <Headline over={`${TERM_DAYS} days`} name="Full plan">
          {subscribed && <Badge tone="green" label="Active" />}
        </Headline>
        {BENEFITS.map((benefit) => (
          <Fact key={benefit} tone="green">
            {benefit}
          </Fact>
        ))}
        {subscribed && entitlement.expiresAt && (
          <Fact icon="time-outline">{`Ends ${formatInstant(entitlement.expiresAt, company)}. It does not renew by itself.`}</Fact>
        )}
        <Fact>This version charges nothing: it is not connected to an app store.</Fact>
      </Card>
      {!subscribed && <FreePlan />}
    </Page>
  );
}
