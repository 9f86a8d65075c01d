import type { Visibility } from '@chageun/domain/contracts/community';
import { Column, ForeignKey, PrimaryColumn } from 'typeorm';
import { isoInstant } from '../database/select-page.ts';

/** The columns that a post and a comment have in common, so that both are moderated alike. */
export abstract class WritingColumns {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('users', { onDelete: 'SET NULL' })
  authorId!: string | null;

  @Column('text')
  body!: string;

  @Column('text', { default: 'visible' })
  visibility!: Visibility;

  /** When it was first reported since staff last restored it. */
  @Column('timestamptz', { nullable: true })
  flaggedAt!: Date | null;

  @Column('boolean', { default: false })
  edited!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}

/** Selects a `Writing` from a table of posts or comments. */
export function writingFrom(table: string): string {
  return `${table}.id, ${table}.author_id AS "authorId", ${table}.body, ${table}.visibility, ${table}.edited,
    (SELECT display_name FROM users WHERE id = ${table}.author_id) AS "authorName",
    ${isoInstant(`${table}.created_at`)} AS "createdAt"`;
}

/** The one rule for who sees a post or comment: its author, and while it is visible, all who have not blocked them. */
export function seenBy(table: string, viewerId: string): string {
  return `(${table}.author_id = ${viewerId} OR (${table}.visibility = 'visible' AND NOT EXISTS (
    SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${table}.author_id)))`;
}
