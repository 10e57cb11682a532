// Column builders that several tables share. Like Drizzle's own, they are named as nouns.
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

export const centsColumn = () => bigint({ mode: 'number' }).notNull();

export const timestampColumn = () => timestamp({ withTimezone: true });

/** Defaults to the server process's clock, and to the database's for rows inserted by raw SQL. */
export const currentTimestampColumn = () =>
  timestampColumn()
    .notNull()
    .defaultNow()
    .$defaultFn(() => new Date());
