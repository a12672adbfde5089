import { companyChanges } from '#domain/accounts/company.js';
import { FormPage } from '@/components';
import { editCompany } from '@/hooks/account';
import { useSession } from '@/hooks/device';
import { ask } from '@/hooks/feedback';
import { useSchemaForm } from '@/hooks/form';
import { CompanyFields } from './CompanyFields';

const ZONE_CHANGE = {
  title: 'Change the time zone?',
  body: 'Coming trips, holds and downtime keep their dates and clock times: a 09:00 trip leaves at 09:00 in the new zone. Tickets stay right, so no guest is emailed. Completed trips do not change.',
  yes: 'Change it',
};

export function CompanyScreen({ navigation }) {
  const form = useSchemaForm({
    schema: companyChanges,
    values: useSession().company,
    async save(_values, changed) {
      if (changed.timeZone && !(await ask(ZONE_CHANGE))) return;
      await editCompany(changed);
      navigation.goBack();
    },
  });
  return (
    <FormPage form={form} title="Company details">
      <CompanyFields form={form} />
    </FormPage>
  );
}
