import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts.js';
import { currentTimestampColumn } from './columns.js';

/** A trigger rejects updates and deletes. Events outlive their entity, so it has no foreign key. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    entityType: text().notNull(),
    entityId: uuid().notNull(),
    action: text().notNull(),
    // Both are null for an operator's command.
    actorId: uuid().references(() => users.id),
    actorName: text(),
    comment: text(),
    details: jsonb(),
    createdAt: currentTimestampColumn(),
  },
  table => [index('audit_events_entity_index').on(table.entityId, table.id)],
);
