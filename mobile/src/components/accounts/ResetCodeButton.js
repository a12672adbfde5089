import { useState } from 'react';
import { formatTimeOf } from '#domain/time.js';
import { Button, Sheet, Text } from '@/components';
import { giveResetCode } from '@/hooks/account';
import { useSession } from '@/hooks/device';

/** Lets an Owner help a member who has forgotten their password. */
export function ResetCodeButton({ member }) {
  const { owner, company, member: self } = useSession();
  const [reset, setReset] = useState();
  if (!owner || !member.email || member.id === self.id) return null;

  return (
    <>
      <Button
        icon="key-outline"
        label="Give a password reset code"
        onPress={() => giveResetCode(member.id).then(setReset)}
      />
      {reset && (
        <Sheet title={`Reset code for ${member.name}`} onClose={() => setReset(undefined)}>
          <Text kind="figure" centre selectable testID="reset-code">
            {`${reset.code.slice(0, 4)} ${reset.code.slice(4)}`}
          </Text>
          <Text>{`They tap Forgot password, and enter ${reset.email}, this code and a new password.`}</Text>
          <Text kind="aside">{`It works once, until ${formatTimeOf(reset.expiresAt, company)}.`}</Text>
        </Sheet>
      )}
    </>
  );
}
