import { runOperatorCommand } from '../../src/features/companies/operator/commands.ts';
import { context, listMail, requestAs, runQueuedJobs, txtRecords } from '../support/index.ts';

export async function deliverMailTo(email) {
  await runQueuedJobs();
  return listMail(email).map(({ subject, text }) => ({ subject, text }));
}

export function saveCompany(user, fields) {
  return requestAs(user).put('/company').send(fields);
}

export async function publishAndVerifyDomain(admin) {
  const { body } = await requestAs(admin).get('/company/domain');
  txtRecords.set(body.record_name, [body.record_value]);
  return requestAs(admin).post('/company/domain/verify');
}

export function runOperator(...commandLine) {
  return runOperatorCommand(context, commandLine);
}
