import { z } from 'zod';
import { publicUser } from './accounts';
import { endpoint, listOf, pageQuery } from './endpoint';
import { id, timestamp } from './fields';
import { media } from './media';
import { decisionFields } from './moderation';
import { plainDigits } from './text';
import { languages } from './vocabulary';

const DAY_FIRST_DATE = /^\d\d?\D\d\d?\D\d{4}$/;

/** Licences in the UAE print dates as 31/12/2027 or 2027/12/31. */
function normalizeDate(typed: string) {
  const date = plainDigits(typed).trim();
  const parts = date.split(/[-/. ]/).map(part => part.padStart(2, '0'));
  return (DAY_FIRST_DATE.test(date) ? parts.reverse() : parts).join('-');
}

export const approvalFields = z.strictObject({
  expiresOn: z
    .string()
    .max(40, 'licenceDate')
    .overwrite(normalizeDate)
    .pipe(z.iso.date('licenceDate'))
    .describe('The last valid day, as YYYY-MM-DD or DD/MM/YYYY.'),
  displayName: z.string().describe('The name that the moderator compared with the document.'),
});

const licenceStatus = z.enum(['pending', 'approved', 'rejected', 'expired', 'nameChanged']);
export type LicenceStatus = z.output<typeof licenceStatus>;

const ownLicence = z
  .object({
    status: licenceStatus.nullable().describe('Of the latest submission, if there is one.'),
    rejectionReason: z.string().nullable(),
    expiresOn: z.iso.date().nullable().describe('Set while "Licence checked" is shown.'),
  })
  .meta({ id: 'OwnLicence' });
export type OwnLicence = z.output<typeof ownLicence>;

const pendingLicence = z
  .object({
    id,
    trader: publicUser,
    traderLanguage: z.enum(languages),
    document: media,
    submittedAt: timestamp,
  })
  .meta({ id: 'PendingLicence' });
export type PendingLicence = z.output<typeof pendingLicence>;

export const licenceEndpoints = {
  getOwn: endpoint({
    method: 'GET',
    path: '/me/licence',
    summary: 'The state of your trade licence',
    access: 'account',
    reply: ownLicence,
  }),
  submit: endpoint({
    method: 'PUT',
    path: '/me/licence',
    summary: 'Submit an uploaded trade licence, in place of any that is pending',
    access: 'member',
    body: z.strictObject({ mediaKey: id }),
    reply: ownLicence,
  }),
  listPending: endpoint({
    method: 'GET',
    path: '/moderation/licences',
    summary: 'The trade licences that await a decision, oldest first',
    access: 'moderator',
    query: pageQuery,
    reply: listOf(pendingLicence),
  }),
  approve: endpoint({
    method: 'POST',
    path: '/moderation/licences/:id/approve',
    summary: 'Approve a trade licence and erase its document',
    access: 'moderator',
    body: approvalFields,
  }),
  reject: endpoint({
    method: 'POST',
    path: '/moderation/licences/:id/reject',
    summary: 'Reject a trade licence and erase its document',
    access: 'moderator',
    body: decisionFields,
  }),
};
