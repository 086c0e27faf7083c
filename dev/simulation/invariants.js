import { expect } from '@playwright/test';

import { parseDecimalAmount } from '../../src/domain/money';
import { isOpenTask } from '../../src/domain/tasks';
import { sortByAwb } from './scenarios';

const sumValues = (values) => values.reduce((total, value) => total + value, 0);
const sumExpectedCash = (sheets) =>
  sumValues(sheets.map(({ expectedCash }) => parseDecimalAmount(expectedCash)));
const getMarker = (attempt) => attempt.remark ?? attempt.receiverName;
const describeTasks = (tasks) =>
  tasks.map(({ awb, type, status, runSheetId }) => `${awb} ${type} ${status} ${runSheetId}`).sort();

export async function checkQueueIsEmpty(agent) {
  const { records, uploads } = await agent.queries.getSyncQueue();
  expect([...records, ...uploads], 'the queue after recovery').toEqual([]);
}

async function describeAttempt(hub, attempt) {
  const mediaIds = [attempt.signatureMediaId, attempt.podMediaId, ...attempt.photoMediaIds];
  const files = await Promise.all(mediaIds.filter(Boolean).map((id) => hub.readMedia(id)));
  return {
    awb: attempt.awb,
    agentId: attempt.agentId,
    outcome: attempt.outcome,
    cashMinor: parseDecimalAmount(attempt.codCollected ?? '0'),
    filesBase64: files.map((file) => file?.toString('base64')),
  };
}

function listExpectedAttempts({ agentId, outcome, filesBase64, cashByAwb }) {
  return sortByAwb(
    Object.entries(cashByAwb).map(([awb, cashMinor]) => ({
      awb,
      agentId,
      outcome,
      cashMinor,
      filesBase64,
    })),
  );
}

/**
 * A saved capture is on the server exactly once for each task, with its cash and its files. An
 * unsaved one is absent, and one that a process death interrupted is complete or absent;
 * its `state` is settled here, for the cash check.
 */
export async function checkAttempts({ captures, recorder, supervisor }, tasks) {
  const attempts = tasks.flatMap(({ awb, attempts }) => attempts.map((item) => ({ ...item, awb })));
  expect(attempts.filter((attempt) => !captures.has(getMarker(attempt)))).toEqual([]);

  for (const [marker, capture] of captures) {
    const storedAttempts = attempts.filter((attempt) => getMarker(attempt) === marker);
    if (capture.state === 'INTERRUPTED') {
      recorder.countWork('saves interrupted and not repeated');
      capture.state = storedAttempts.length > 0 ? 'SAVED' : 'UNSAVED';
    }
    const isSaved = capture.state === 'SAVED';
    expect(
      await Promise.all(storedAttempts.map((attempt) => describeAttempt(supervisor.hub, attempt))),
      `the server's attempts of ${marker}`,
    ).toEqual(isSaved ? listExpectedAttempts(capture) : []);
    if (isSaved) recorder.countWork('files', capture.filesBase64.length);
  }

  recorder.countWork('attempts', attempts.length);
  for (const reason of attempts.flatMap(({ reviewReasons }) => reviewReasons)) {
    recorder.countWork(`attempts with ${reason}`);
  }
}

/** Each assignment has at most one winner, the winners explain the status, and losers are flagged. */
export function checkWinners({ awb, status, attempts, timeline }) {
  const winners = attempts.filter(({ isApplied }) => isApplied);
  const countWinners = (outcome) => winners.filter((winner) => winner.outcome === outcome).length;
  const assignmentCount = timeline.filter(({ type }) => type === 'ASSIGNED').length;
  const isFlagged = ({ reviewReasons }) =>
    reviewReasons.includes('CONFLICT') || reviewReasons.includes('REASSIGNED');

  // An open task's current assignment has no winner yet.
  const hasOpenAssignment = isOpenTask({ status }) && assignmentCount > 0;
  expect(winners.length, `winners of ${awb}`).toBeLessThanOrEqual(
    assignmentCount - Number(hasOpenAssignment),
  );
  expect(countWinners('DONE'), `DONE winners of ${awb}`).toBe(Number(status === 'DONE'));
  if (status === 'FAILED') expect(countWinners('FAILED'), `winners of ${awb}`).toBeGreaterThan(0);
  expect(
    attempts.filter((attempt) => !attempt.isApplied && !isFlagged(attempt)),
    `unflagged losers of ${awb}`,
  ).toEqual([]);
}

/** The signed-in phone, the server and the agent's own captures agree on cash and on tasks. */
export async function checkPhone({ captures, supervisor }, { user, phone }, serverTasks) {
  const sheets = await supervisor.listRunSheets(user);
  const workday = await phone.agent.queries.getWorkday();
  const collectedAmounts = [...captures.values()]
    .filter(({ agentId, state }) => agentId === user.id && state === 'SAVED')
    .flatMap(({ cashByAwb }) => Object.values(cashByAwb));
  const ownTasks = serverTasks.filter(({ agent }) => agent?.id === user.id);

  expect(phone.network.refusals, 'requests that the server refused').toEqual([]);
  expect(sumExpectedCash(sheets), 'cash on the server').toBe(sumValues(collectedAmounts));
  expect(workday.cashInHandMinor, 'cash on the phone').toBe(
    sumExpectedCash(sheets.filter(({ status }) => status === 'OPEN')),
  );
  expect(describeTasks(workday.tasks), 'tasks on the phone').toEqual(
    describeTasks(ownTasks.filter((task) => isListed(task, ownTasks, workday.today))),
  );
}

function isListed(task, ownTasks, today) {
  const isOnSameSheet = ({ runSheetId }) => runSheetId === task.runSheetId;
  return task.runSheetDate === today || ownTasks.filter(isOnSameSheet).some(isOpenTask);
}
