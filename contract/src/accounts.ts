import { z } from 'zod';
import { endpoint } from './endpoint';
import { choice, clearable, id, isBlank, text, timestamp } from './fields';
import { limits } from './limits';
import { createBaselineSchema } from './merge';
import { withFallback } from './reply';
import { plainDigits } from './text';
import { MINUTE } from './time';
import { languages } from './vocabulary';

export const CODE_LENGTH = 6;
/** Each mail also has a long code, which wrong guesses never disable. */
export const LONG_CODE_LENGTH = 15;
export const CODE_LIFETIME_MS = 10 * MINUTE;

export const themes = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof themes)[number];

export const email = z
  .string()
  .overwrite(plainDigits)
  .trim()
  .toLowerCase()
  .max(254, 'email')
  .pipe(z.email('email'));

const code = z
  .string()
  .overwrite(typed => plainDigits(typed).replace(/[\s-]/g, ''))
  .regex(/^(?:\d{6}|\d{15})$/, 'codeDigits');

/** A UAE mobile or landline number, however it is written, as +971… */
const phone = z
  .string()
  .overwrite(typed =>
    plainDigits(typed)
      .replace(/[\s().-]/g, '')
      .replace(/^((\+|00)?971)?0?/, '+971'),
  )
  .regex(/^\+971(5\d|[234679])\d{7}$/, 'phone');

/** What anyone may know of a user. */
export const publicUser = z
  .object({
    id,
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    sellerType: withFallback(choice('sellerType'), () => null),
    isLicenceChecked: z.boolean().default(false),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    createdAt: timestamp,
  })
  .meta({ id: 'PublicUser' });
export type PublicUser = z.output<typeof publicUser>;

const account = publicUser
  .extend({
    email: z.string(),
    phone: z.string().nullable(),
    showPhoneByDefault: z.boolean().default(false),
    role: withFallback(z.enum(['user', 'moderator']), () => 'user'),
    language: withFallback(z.enum(languages), () => 'en'),
    theme: withFallback(z.enum(themes), () => 'system'),
    /** Whether the user has given a name and accepted the terms. */
    onboarded: z.boolean(),
    hiddenReason: z.string().nullable(),
  })
  .meta({ id: 'Account' });
export type Account = z.output<typeof account>;

export const profileFields = z.strictObject({
  displayName: text(limits.nameLength)
    .min(1, 'required')
    .refine(name => !isBlank(name), 'required'),
  sellerType: choice('sellerType'),
  acceptTerms: z.boolean().refine(Boolean, 'acceptTerms'),
  avatarKey: id.nullable(),
  phone: clearable(phone),
  showPhoneByDefault: z
    .boolean()
    .describe('The app and an import use it as a new ad’s `showPhone`.'),
  language: z.enum(languages),
  theme: z.enum(themes),
});
export type ProfileChanges = Partial<z.output<typeof profileFields>>;

/** The fields that a `baseline` may hold. For the others, the last write wins. */
export const mergedProfileFields = ['displayName', 'sellerType', 'phone'] as const;
export type MergedProfileField = (typeof mergedProfileFields)[number];

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

const byRefreshToken = z.object({ refreshToken: z.string().max(200) });

export const accountEndpoints = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'E-mail a sign-in code',
    access: 'public',
    body: z.object({ email, language: z.enum(languages).optional() }),
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in or sign up with an e-mailed code',
    access: 'public',
    body: z.object({ email, code }),
    reply: tokens.extend({ user: account }),
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for new tokens',
    access: 'public',
    body: byRefreshToken,
    reply: tokens,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End a sign-in',
    access: 'public',
    body: byRefreshToken,
  }),
  me: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'account',
    reply: account,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the profile or preferences',
    access: 'account',
    body: profileFields.partial().extend({
      baseline: createBaselineSchema(mergedProfileFields)
        .describe('The values that the edit was made from, to merge it with changes since then.')
        .optional(),
    }),
    reply: account,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and all that it holds',
    access: 'account',
  }),
};
