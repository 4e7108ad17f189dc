import { z } from 'zod';
import { choiceField, nameField } from './fields';
import { msg } from './language/translate';
import { readDigits } from './numbers';
import { ROLES } from './tables';

const INDIAN_MOBILE = /^(?:\+91|0091|91|0)?([6-9]\d{9})$/;

/** One spelling for each login: a ten-digit mobile number, or an e-mail address in lower case. */
export const loginField = nameField(msg('Phone or e-mail')).transform((typed, context) => {
  const login = typed.includes('@')
    ? z.email().safeParse(typed.toLowerCase()).data
    : INDIAN_MOBILE.exec(readDigits(typed).replace(/[\s().-]/g, ''))?.[1];
  if (!login)
    context.issues.push({
      code: 'custom',
      message: msg('Give a 10-digit mobile number or an e-mail address.'),
      input: typed,
    });
  return login as string;
});

const anyPassword = z
  .string({ error: msg('Password is needed.') })
  .max(200, msg('Password can have at most 200 characters.'));
const password = anyPassword.min(1, msg('Password is needed.'));
const newPassword = anyPassword.min(8, msg('Password needs at least 8 characters.'));
const code = nameField(msg('Code')).transform((typed) => readDigits(typed).replace(/[\s-]/g, '').toUpperCase());

export const roleField = choiceField(msg('Role'), ROLES);
const person = z.object({ name: nameField(msg('Name')) });
const place = z.object({ name: nameField(msg('Business name')), city: nameField(msg('City')) });
const refreshToken = nameField(msg('Refresh token'));

/** The body of each account call, for its form and its route alike. */
export const accountInputs = {
  signUp: person.extend({ login: loginField, password: newPassword }),
  signIn: z.object({ login: loginField, password }),
  refresh: z.object({ refreshToken }),
  signOut: z
    .object({ refreshToken, sessionId: refreshToken })
    .partial()
    .refine((named) => named.refreshToken ?? named.sessionId, {
      path: ['refreshToken'],
      error: msg('Refresh token is needed.'),
    }),
  changePassword: z.object({ password, newPassword }),
  resetPassword: z.object({ login: loginField, code, password: newPassword }),
  createBusiness: place.extend({ milkUnit: choiceField(msg('Milk unit'), ['litre']).default('litre') }),
  editBusiness: place,
  editMe: person,
  invite: person.extend({ login: loginField, role: roleField }),
  cancelInvite: z.object({ login: loginField }),
  acceptInvite: z.object({ code }),
};

export const tokensReply = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Ends the session and opens nothing, so a phone that signs out with no signal can keep it. Older sessions lack it. */
  sessionId: z.string().optional(),
});
export const codeReply = z.object({ code: z.string(), expiresAt: z.string() });
export const invitesReply = z.object({
  items: z.array(z.object({ login: z.string(), name: z.string(), role: z.enum(ROLES), expiresAt: z.string() })),
});

const member = z.object({
  id: z.string(),
  businessId: z.string(),
  userId: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
});
const business = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  milkUnit: z.string(),
  createdAt: z.string(),
});

export const meReply = z.object({
  user: z.object({ id: z.string(), name: z.string(), login: z.string() }),
  member: member.nullable(),
  business: business.nullable(),
});

/** `me` saves a phone one round trip before it can start. */
export const signedInReply = tokensReply.extend({ me: meReply });

/** A row of `GET /members`. */
export const teamMember = member.extend({ login: z.string(), lastSyncAt: z.string().nullable() });

export type Tokens = z.infer<typeof tokensReply>;
export type IssuedCode = z.infer<typeof codeReply>;
export type OpenInvite = z.infer<typeof invitesReply>['items'][number];
export type Me = z.infer<typeof meReply>;
export type SignedIn = z.infer<typeof signedInReply>;
export type Business = z.infer<typeof business>;
export type TeamMember = z.infer<typeof teamMember>;

/** How the server's own backups stand. It names no path, since every owner on a server may ask. */
export const backupsReply = z.object({
  /** False on PostgreSQL, which is backed up with its own tools. */
  daily: z.boolean(),
  lastAt: z.string().nullable(),
  /** Of the latest try. */
  failure: z.object({ at: z.string(), cause: z.enum(['disk_full', 'other']) }).nullable(),
});

export type BackupsReply = z.infer<typeof backupsReply>;
