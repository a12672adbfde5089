import { ROLES, STAFF_ROLES } from '#domain/crew/roster.js';
import { memberChanges, newMember } from '#domain/crew/schemas.js';
import { ChipsField, FormPage, Text, TextField } from '@/components';
import { saveMember, saveOwnDetails, useMember } from '@/hooks/crew';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { recordForm } from '@/components/record-form';
import { roleOptions } from './MemberHeadline';

const demotion = ({ name }) => ({
  title: `Make ${name} a deckhand?`,
  body: 'A deckhand cannot skipper, so any trip that they were to captain will need a new one.',
  yes: 'Change the role',
});

function MemberForm({ record: person, navigation }) {
  const { owner, member } = useSession();
  const staffEditsSelf = !owner && person?.id === member.id;
  const form = useSchemaForm({
    schema: person ? memberChanges : newMember,
    values: person ?? { name: '', phone: '', role: 'deckhand' },
    async save(values, changed) {
      if (person && changed.role === 'deckhand' && !(await ask(demotion(person)))) return;
      await (staffEditsSelf
        ? saveOwnDetails(changed)
        : saveMember(person?.id, person ? changed : values));
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title={person ? 'Edit details' : 'Add casual crew'}>
      {!person && (
        <Text kind="aside">
          Casual crew can be rostered with no login, and can claim this record later with an invite.
        </Text>
      )}
      <TextField form={form} name="name" label="Name" kind="name" />
      <TextField form={form} name="phone" label="Phone (optional)" kind="phone" />
      {owner && (
        <ChipsField
          form={form}
          name="role"
          label="Role"
          options={roleOptions(person?.email ? ROLES : STAFF_ROLES)}
          hint="Captains and Owners may skipper. Owners can change everything."
        />
      )}
    </FormPage>
  );
}

export const MemberFormScreen = recordForm('Edit details', useMember, MemberForm);
