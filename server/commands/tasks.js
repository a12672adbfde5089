// What commands do to a database, whether they open it themselves or a running server has it.
import { email as emailField } from '#domain/fields.js';
import { deleteCompany } from '#server/accounts/company/queries.js';
import { issueResetCode } from '#server/accounts/passwords/queries.js';
import { listCompanies } from '#server/accounts/queries.js';
import { writeRows } from '#server/db/backups/write.js';

export const tasks = {
  backup: (db, file) => db.snapshot((view) => writeRows(view, file)),

  async issueResetCode(db, email) {
    const reset = await issueResetCode(db, emailField.safeParse(email).data);
    if (!reset) throw new Error(`Nobody signs in as ${email}.`);
    return reset.code;
  },

  listCompanies,
  removeCompany: (db, id) => deleteCompany({ db, company: { id } }).then(() => id),
};
