import { useState } from 'react';
import { z } from 'zod';
import { requiredText } from '#domain/fields.js';
import { Button, Text, TextField } from '@/components';
import { Viewfinder } from '@/components/Viewfinder';
import { WelcomePage } from '@/components/WelcomePage';
import { useSchemaForm } from '@/hooks/form';
import { chooseServer } from '@/hooks/server-choice';

const schema = z.object({ address: requiredText('Enter your server’s address', 500) });

export function ChooseServerScreen({ navigation }) {
  const [scanning, setScanning] = useState(false);
  const form = useSchemaForm({
    schema,
    values: { address: '' },
    guarded: false,
    async save({ address }) {
      const code = await chooseServer(address);
      const join = code ? [{ name: 'Join', params: { code } }] : [];
      navigation.reset({ index: join.length, routes: [{ name: 'SignIn' }, ...join] });
    },
  });

  function connectTo(link) {
    setScanning(false);
    form.setValue('address', link);
    form.submit();
  }

  const back = navigation.canGoBack() && (
    <Button kind="bare" label="Back to sign in" onPress={navigation.goBack} />
  );
  return (
    <WelcomePage title="Find your company" submitLabel="Connect" form={form} links={back}>
      <Text tone="grey">Scan the QR code of your invite, or type your company’s address.</Text>
      {scanning ? (
        <Viewfinder
          onCode={connectTo}
          purpose="The camera is used only to read QR codes."
          fallback="You can type the address below."
        />
      ) : (
        <Button label="Scan a QR code" onPress={() => setScanning(true)} />
      )}
      <TextField
        form={form}
        name="address"
        label="Server address"
        hint="Such as tours.example.com. If it has no HTTPS, start with http://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </WelcomePage>
  );
}
