import { z } from 'zod';
import type { Context } from '../../../context.ts';
import { runInTransaction } from '../../../database/client.ts';
import { ApiError } from '../../../lib/errors.ts';
import { createNameField, emailField } from '../../../lib/fields.ts';
import { parseInput } from '../../../lib/validation.ts';
import { findUserByEmail } from '../../auth/userQueries.ts';
import { joinCompany } from '../admins/admins.ts';
import { notifyAdmins } from '../admins/notices.ts';
import { findAdmins } from '../admins/queries.ts';
import { reportMatchingNames } from '../profile/names.ts';
import { lockCompany } from '../profile/profile.ts';
import { updateCompany } from '../profile/queries.ts';
import { findReports, searchCompanies } from './queries.ts';

const USAGE = `Usage: npm run operator -- COMMAND
  reports [COUNT]              List the newest reports
  find TEXT                    Find companies by name, domain or authorization ID
  suspend COMPANY_ID REASON    Stop a company. Its admins see REASON
  restore COMPANY_ID           End a suspension
  add-admin COMPANY_ID EMAIL   Make an existing account an admin`;

const reportsSchema = z.object({ count: z.coerce.number().int().min(1).default(50) });
const findSchema = z.object({ text: createNameField(1, 200) });
const restoreSchema = z.object({ company_id: z.guid() });
const suspendSchema = restoreSchema.extend({ reason: createNameField(1, 500) });
const addAdminSchema = restoreSchema.extend({ email: emailField });

async function describeCompanies({ database }: Context, text: string): Promise<object[]> {
  const descriptions = [];
  for (const company of await searchCompanies(database, text)) {
    descriptions.push({
      company_id: company.id,
      name: company.name,
      website: company.website,
      verified_domain: company.verifiedDomain,
      created_at: company.createdAt,
      suspension_reason: company.suspensionReason,
      admins: (await findAdmins(database, company.id)).map((admin) => admin.email),
    });
  }
  return descriptions;
}

/** Restores the company when `reason` is null. */
function setSuspension(context: Context, companyId: string, reason: string | null): Promise<void> {
  return runInTransaction(context.database, async (transaction) => {
    const { name, suspensionReason } = await lockCompany(transaction, companyId);
    if (reason === suspensionReason) return;

    const suspendedAt = reason ? context.clock.now() : null;
    const company = await updateCompany(transaction, companyId, {
      suspendedAt,
      suspensionReason: reason,
    });
    // Its name was free for others during the suspension.
    if (!reason) await reportMatchingNames(context, transaction, company);

    const outcome = reason ? 'suspended' : 'restored';
    await notifyAdmins(context, transaction, companyId, {
      subject: `${name} was ${outcome} on Sentby`,
      heading: `Your company was ${outcome}`,
      paragraphs: reason
        ? [
            `The cards of ${name} can’t be checked, and you can’t issue or edit. Nothing was deleted.`,
            `Reason: ${reason}`,
          ]
        : [`The cards of ${name} work again, and you can issue and edit as before.`],
    });
  });
}

async function addAdminByEmail(context: Context, companyId: string, email: string): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user?.emailVerified) {
    throw new ApiError(
      'not_found',
      `No confirmed account has email ${email}. Its owner must sign up first`,
    );
  }
  await runInTransaction(context.database, async (transaction) => {
    const company = await lockCompany(transaction, companyId);
    await joinCompany(context, transaction, { company, user, addedBy: 'Sentby’s operator' });
  });
}

/** Returns the records to print: the reports, or the companies as they are afterwards. */
export async function runOperatorCommand(
  context: Context,
  [command, ...operands]: string[],
): Promise<object[]> {
  const [firstOperand, ...otherOperands] = operands;
  switch (command) {
    case 'reports':
      return findReports(
        context.database,
        parseInput(reportsSchema, { count: firstOperand }).count,
      );
    case 'find':
      return describeCompanies(context, parseInput(findSchema, { text: operands.join(' ') }).text);
    case 'suspend': {
      const input = parseInput(suspendSchema, {
        company_id: firstOperand,
        reason: otherOperands.join(' '),
      });
      await setSuspension(context, input.company_id, input.reason);
      return describeCompanies(context, input.company_id);
    }
    case 'restore': {
      const input = parseInput(restoreSchema, { company_id: firstOperand });
      await setSuspension(context, input.company_id, null);
      return describeCompanies(context, input.company_id);
    }
    case 'add-admin': {
      const input = parseInput(addAdminSchema, {
        company_id: firstOperand,
        email: otherOperands.join(' '),
      });
      await addAdminByEmail(context, input.company_id, input.email);
      return describeCompanies(context, input.company_id);
    }
    default:
      throw new ApiError('validation_failed', USAGE);
  }
}
