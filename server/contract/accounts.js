import * as v from 'valibot';
import { LANGUAGES, ROLES } from './enums.js';
import { emailSchema, idSchema, nameSchema, pageSchema, searchTextSchema } from './fields.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './limits.js';

const MAX_TOKEN_LENGTH = 200;

const tokenSchema = v.pipe(v.string(), v.nonEmpty('required'), v.maxLength(MAX_TOKEN_LENGTH));

const existingPasswordSchema = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'too_long'),
);

const newPasswordSchema = v.pipe(
  v.string(),
  v.minLength(MIN_PASSWORD_LENGTH, 'password_length'),
  v.maxLength(MAX_PASSWORD_LENGTH, 'password_length'),
);

export const loginInputSchema = v.object({ email: emailSchema, password: existingPasswordSchema });

export const refreshTokenInputSchema = v.object({ refreshToken: tokenSchema });

export const forgotPasswordInputSchema = v.object({ email: emailSchema });

export const setPasswordInputSchema = v.object({ token: tokenSchema, password: newPasswordSchema });

/** The fields of the set-password page. */
export const setPasswordFormSchema = v.pipe(
  v.object({ password: newPasswordSchema, confirmation: v.string() }),
  v.forward(
    v.check(form => form.confirmation === form.password, 'password_mismatch'),
    ['confirmation'],
  ),
);

export const changePasswordInputSchema = v.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});

export const profileInputSchema = v.object({ language: v.picklist(LANGUAGES) });

export const userInputSchema = v.object({
  fullName: nameSchema,
  email: emailSchema,
  role: v.picklist(ROLES, 'required'),
  affiliateId: v.nullish(idSchema),
});

export const userQuerySchema = v.object({
  q: v.optional(searchTextSchema),
  affiliateId: v.optional(idSchema),
  page: pageSchema,
});
