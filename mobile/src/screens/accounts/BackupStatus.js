import { formatInstant } from '#domain/time.js';
import { Callout, Card, Fact } from '@/components';
import { useBackupStatus } from '@/hooks/account';
import { useSession } from '@/hooks/device';

export function BackupStatus() {
  const { company } = useSession();
  const { data, error } = useBackupStatus();
  const last = data?.lastAt
    ? `Last backup: ${formatInstant(data.lastAt, company)}.`
    : 'No backup has been made yet.';

  if (data?.problem) {
    const detail = `${data.problem} Tell whoever runs the server. ${last}`;
    return <Callout testID="backups" tone="red" title="Backups are failing" detail={detail} />;
  }
  const unknown = error ? 'The last backup shows when the server answers.' : 'Last backup: …';
  const known = data?.automatic ? last : 'This server makes no backups by itself.';
  return (
    <Card testID="backups">
      <Fact icon="archive-outline">{data ? known : unknown}</Fact>
    </Card>
  );
}
