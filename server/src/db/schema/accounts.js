import { sql } from 'drizzle-orm';
import { bigint, boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { affiliates } from './affiliates.js';
import { currentTimestampColumn, idColumn, timestampColumn } from './columns.js';
import { languageEnum, roleEnum } from './enums.js';

export const users = pgTable(
  'users',
  {
    id: idColumn(),
    authUid: text()
      .notNull()
      .default(sql`gen_random_uuid()`),
    email: text().notNull().unique('users_email_unique'),
    fullName: text().notNull(),
    role: roleEnum().notNull(),
    affiliateId: uuid().references(() => affiliates.id),
    active: boolean().notNull().default(true),
    language: languageEnum().notNull().default('en'),
    // Null until the user accepts the invite.
    passwordHash: text(),
    createdAt: currentTimestampColumn(),
    // The migration speed_up_user_search_and_roster_counts defines this function.
    searchText: text().generatedAlwaysAs(sql`normalize_text(full_name || chr(10) || email)`),
  },
  table => [
    index('users_affiliate_index').on(table.affiliateId),
    // The sort order, then the searched text, so a search skips rows without reading the table.
    index('users_name_index').on(
      sql`${table.fullName} collate "und-x-icu"`,
      table.id,
      table.searchText,
    ),
    check('users_email_check', sql`${table.email} = lower(${table.email})`),
    check('users_affiliate_check', sql`(${table.role} = 'admin') = (${table.affiliateId} is null)`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_unique'),
    accessTokenHash: text().notNull().unique('sessions_access_token_unique'),
    accessTokenExpiresAt: timestampColumn().notNull(),
    expiresAt: timestampColumn().notNull(),
  },
  table => [index('sessions_user_index').on(table.userId)],
);

/** The open invite or reset link of each user. */
export const passwordTokens = pgTable('password_tokens', {
  id: idColumn(),
  userId: uuid()
    .notNull()
    .unique('password_tokens_user_unique')
    .references(() => users.id),
  // Both are null until the link is mailed, so that no queued job holds a usable token.
  tokenHash: text().unique('password_tokens_token_unique'),
  expiresAt: timestampColumn(),
});

/** rate-limiter-flexible defines these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
