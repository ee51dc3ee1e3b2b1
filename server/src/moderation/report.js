import sql from 'sql-template-tag';
import {
  buildTargetCondition,
  lockTarget,
  setTargetVisibility,
} from './targets.js';

const AUTO_HIDE_REPORT_COUNT = 3;

export function reportTarget({ database, clock }, viewer, report) {
  return database.runTransaction(async transaction => {
    const target = await lockTarget(transaction, viewer, report);
    const state = (await isHiddenByModerator(transaction, target))
      ? 'actioned'
      : 'open';
    const { rowCount } = await transaction.query(sql`
      INSERT INTO reports (target_type, target_id, reporter_id, reason, state, created_at)
      VALUES (${target.type}, ${target.id}, ${viewer.id}, ${report.reason}, ${state}, ${clock.now()})
      ON CONFLICT DO NOTHING`);
    if (rowCount > 0 && state === 'open') {
      await addToOpenList(transaction, target);
      await applyAutoHide(transaction, target);
    }
    return { targetType: target.type, targetId: target.id };
  });
}

async function isHiddenByModerator(transaction, target) {
  const { rowCount } = await transaction.query(sql`
    SELECT FROM moderation_queue WHERE ${buildTargetCondition(target)} AND state = 'hidden'`);
  return rowCount > 0;
}

async function addToOpenList(transaction, target) {
  await transaction.query(sql`
    INSERT INTO moderation_queue (target_type, target_id, state)
    VALUES (${target.type}, ${target.id}, 'open')
    ON CONFLICT DO NOTHING`);
}

async function applyAutoHide(transaction, target) {
  // Only a moderator suspends a member.
  if (target.type === 'user') {
    return;
  }
  const { openReportCount } = await transaction.queryRow(sql`
    SELECT count(*)::integer AS "openReportCount" FROM reports
    WHERE ${buildTargetCondition(target)} AND state = 'open'`);
  if (openReportCount >= AUTO_HIDE_REPORT_COUNT) {
    await setTargetVisibility(transaction, target, 'hidden');
  }
}
