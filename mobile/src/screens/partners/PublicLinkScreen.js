import { Button, Card, Row, Page, Text } from '@/components';
import { regeneratePublicLink, setPublicLink } from '@/hooks/account';
import { useSession } from '@/hooks/device';
import { usePlan } from '@/hooks/plan';
import { copy, share } from '@/hooks/sharing';

const REPLACE = {
  title: 'Make a new link?',
  body: 'The old one stops working at once, so send partners the new one.',
};

export function PublicLinkScreen() {
  const { company, publicUrl } = useSession();
  const plan = usePlan();
  const link = `${publicUrl}/public/${company.publicSlug}`;
  return (
    <Page title="Public link" subtitle="For hotel partners">
      <Text>
        Anyone with the link sees your departures and the seats left for the next 60 days. It shows
        nothing about guests.
      </Text>
      {plan.subscribed && company.publicEnabled ? (
        <>
          <Card>
            <Text kind="mono" selectable testID="public-link">
              {link}
            </Text>
            <Row>
              <Button grow icon="copy-outline" label="Copy" onPress={() => copy(link)} />
              <Button
                grow
                kind="main"
                icon="share-outline"
                label="Share"
                onPress={() => share(link)}
              />
            </Row>
          </Card>
          <Button label="Regenerate" confirm={REPLACE} onPress={regeneratePublicLink} />
          <Button kind="danger" label="Turn the link off" onPress={() => setPublicLink(false)} />
        </>
      ) : (
        <Button
          kind="main"
          label="Turn the link on"
          onPress={() => plan.within('publicLink', 1, () => setPublicLink(true))}
        />
      )}
    </Page>
  );
}
