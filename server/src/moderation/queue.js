import sql from 'sql-template-tag';
import { buildNewestFirstClause, presentPage } from '../database/pagination.js';
import { MEMBER_COLUMNS, presentMember } from '../members/present.js';
import { presentQuestion, QUESTION_COLUMNS } from '../questions/present.js';
import { buildReplyColumns, presentReply } from '../replies/present.js';

export const MAX_LISTED_REPORTS = 20;

const IS_REPORT_OF_ENTRY = sql`
  report.target_type = entry.target_type AND report.target_id = entry.target_id
  AND report.state <> 'dismissed'`;

export async function listQueue(database, moderator, { state, ...page }) {
  const rows = await database.queryRows(sql`
    SELECT entry.id, entry.target_type, entry.target_id,
      (SELECT count(*)::integer FROM reports report WHERE ${IS_REPORT_OF_ENTRY}) AS report_count
    FROM moderation_queue entry
    WHERE entry.state = ${state} ${buildNewestFirstClause(sql`entry.id`, page)}`);
  const { items: entries, nextCursor } = presentPage(
    rows,
    page.limit,
    row => row,
  );
  const reports = await queryReports(
    database,
    entries.map(entry => entry.id),
  );
  const contentsByType = {
    question: await queryQuestions(database, getTargetIds(entries, 'question')),
    reply: await queryReplies(
      database,
      moderator,
      getTargetIds(entries, 'reply'),
    ),
    user: await queryMembers(database, getTargetIds(entries, 'user')),
  };
  const items = entries.map(entry => ({
    targetType: entry.target_type,
    targetId: entry.target_id,
    content: contentsByType[entry.target_type].find(
      content => content.id === entry.target_id,
    ),
    reports: reports
      .filter(report => report.entry_id === entry.id)
      .map(presentReport),
    reportCount: entry.report_count,
  }));
  // A target that was deleted between these queries has no content.
  return { items: items.filter(item => item.content), nextCursor };
}

function getTargetIds(entries, targetType) {
  return entries
    .filter(entry => entry.target_type === targetType)
    .map(entry => entry.target_id);
}

function queryReports(database, entryIds) {
  return database.queryRows(sql`
    SELECT entry.id AS entry_id, latest.*, ${MEMBER_COLUMNS}
    FROM moderation_queue entry
    CROSS JOIN LATERAL (
      SELECT report.id, report.reporter_id, report.reason, report.state, report.created_at
      FROM reports report WHERE ${IS_REPORT_OF_ENTRY}
      ORDER BY report.id DESC LIMIT ${MAX_LISTED_REPORTS}
    ) latest
    JOIN members m ON m.id = latest.reporter_id
    WHERE entry.id = ANY(${entryIds})
    ORDER BY latest.id DESC`);
}

async function queryQuestions(database, questionIds) {
  const rows = await database.queryRows(sql`
    SELECT ${QUESTION_COLUMNS}, q.body
    FROM questions q JOIN members m ON m.id = q.author_id
    WHERE q.id = ANY(${questionIds}) AND q.visibility <> 'deleted'`);
  return rows.map(presentQuestion);
}

async function queryReplies(database, moderator, replyIds) {
  const rows = await database.queryRows(sql`
    SELECT ${buildReplyColumns(moderator)}
    FROM replies r LEFT JOIN members m ON m.id = r.author_id
    WHERE r.id = ANY(${replyIds}) AND r.visibility <> 'deleted'`);
  return rows.map(presentReply);
}

async function queryMembers(database, memberIds) {
  const rows = await database.queryRows(sql`
    SELECT ${MEMBER_COLUMNS} FROM members m
    WHERE m.id = ANY(${memberIds}) AND m.deleted_at IS NULL`);
  return rows.map(presentMember);
}

function presentReport(row) {
  return {
    id: row.id,
    reporter: presentMember(row),
    reason: row.reason,
    state: row.state,
    createdAt: row.created_at,
  };
}
