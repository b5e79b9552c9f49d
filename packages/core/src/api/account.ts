import * as z from 'zod/mini';

import { t } from '../i18n';

export const PASSWORD_LENGTH = { min: 8, max: 1024 } as const;
export const RESET_CODE_LENGTH = 8;

const notAnEmail = { error: () => t('api.problems.email') };
const noPassword = { error: () => t('api.problems.passwordNeeded') };
const notACode = { error: () => t('api.problems.code', { length: RESET_CODE_LENGTH }) };
const notTooLong = z.maxLength(PASSWORD_LENGTH.max, {
  error: () => t('api.problems.passwordLong', { limit: PASSWORD_LENGTH.max }),
});

// Letters of any script, but nothing that could end a mail header or name a second recipient.
const ADDRESS_PART = String.raw`[^\s\x00-\x1f\x7f\ud800-\udfff@<>()[\]\\,;:".]+`;
const ADDRESS = new RegExp(`^${ADDRESS_PART}(\\.${ADDRESS_PART})*@${ADDRESS_PART}(\\.${ADDRESS_PART})+$`);

/** Phones add capitals and trailing spaces, so neither makes another account. */
export const email = z
  .string(notAnEmail)
  .check(
    z.trim(),
    z.toLowerCase(),
    z.normalize('NFC'),
    z.maxLength(254, { ...notAnEmail, abort: true }),
    z.regex(ADDRESS, notAnEmail),
  );

const currentPassword = z.string(noPassword).check(z.minLength(1, noPassword), notTooLong);

const newPassword = z
  .string(noPassword)
  .check(
    z.minLength(PASSWORD_LENGTH.min, { error: () => t('api.problems.passwordShort', { limit: PASSWORD_LENGTH.min }) }),
    notTooLong,
  );

const resetCode = z.string(notACode).check(
  z.overwrite((typed: string) => typed.replace(/[\s-]/g, '')),
  z.regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), notACode),
);

const eraseOthers = z.optional(z.boolean());

export const signUpRequest = z.object({
  email,
  password: newPassword,
  disclaimerAcceptedAt: z.iso.datetime({ offset: true }),
});
export const signInRequest = z.object({ email, password: currentPassword });
export const resetRequest = z.object({ email });
export const confirmResetRequest = z.object({ email, code: resetCode, password: newPassword, eraseOthers });
export const changePasswordRequest = z.object({ current: currentPassword, password: newPassword, eraseOthers });
export const deleteAccountRequest = z.object({ password: currentPassword });

const user = z.object({ id: z.string(), email: z.string(), disclaimerAcceptedAt: z.string(), createdAt: z.string() });

export const sessionReply = z.object({ token: z.string(), user });

/** Never an empty reply, which a Wi-Fi portal could also give. */
export const doneReply = z.object({ ok: z.literal(true) });

export type SignUpRequest = z.input<typeof signUpRequest>;
export type SignInRequest = z.input<typeof signInRequest>;
export type ResetRequest = z.input<typeof resetRequest>;
export type ConfirmResetRequest = z.input<typeof confirmResetRequest>;
export type ChangePasswordRequest = z.input<typeof changePasswordRequest>;
export type DeleteAccountRequest = z.input<typeof deleteAccountRequest>;
export type SessionReply = z.output<typeof sessionReply>;
export type DoneReply = z.output<typeof doneReply>;
