import { SECOND_MS } from '../../src/constants/durations';
import { MAX_RETRY_DELAY_MS } from '../../src/domain/backoff';
import { ApiError, InvalidAttemptError, SignOutBlockedError } from '../../src/domain/errors';
import { AGENT_ACTIONS } from './agentActions';
import { checkAttempts, checkPhone, checkQueueIsEmpty, checkWinners } from './invariants';
import { PHONE_INDEX_BY_AGENT } from './scenarios';
import { SimulatedPhone } from './SimulatedPhone';
import { SimulatedSupervisor } from './SimulatedSupervisor';

const STEP_DURATION_MS = 30 * SECOND_MS;
const LATE_REQUEST_STEP_INTERVAL = 7;

export function isDiskFullError(error) {
  return (
    Boolean(error) && (/ENOSPC|disk is full/.test(error.message) || isDiskFullError(error.cause))
  );
}

/** InvalidAttemptError follows a download that changes the COD amount during a save. */
function isExpectedError(error) {
  const expectedClasses = [ApiError, InvalidAttemptError, SignOutBlockedError];
  return (
    expectedClasses.some((errorClass) => error instanceof errorClass) || isDiskFullError(error)
  );
}

/** The step's agent signs in if the phone is free; otherwise whoever is signed in acts. */
async function runAgentAction(world, { user, phone }, { action, waitsForSync }) {
  if (!phone.agent) {
    phone.controls.setOnline(true);
    await phone.signIn(user);
    world.recorder.countWork('sign-ins');
    await phone.agent?.sync.requestSync();
  }
  const { agent } = phone;
  if (agent) await AGENT_ACTIONS[action.name]({ ...world, phone, agent }, action);
  if (waitsForSync) await phone.waitUntilSyncIsIdle();
}

async function runStep(world, step) {
  const member = world.members[step.agentIndex];
  const { action } = step;
  world.recorder.log(`Agent ${step.agentIndex}: ${JSON.stringify(action)}`);
  member.phone.planFaults(step);
  member.phone.skipTime(STEP_DURATION_MS);
  if (!(action.name in AGENT_ACTIONS)) {
    await world.supervisor[action.name](member.user, action);
    return;
  }
  try {
    await member.phone.runInApp(() => runAgentAction(world, member, step));
  } catch (error) {
    if (!isExpectedError(error)) throw error;
    world.recorder.log(`  ${error.name}: ${error.message}`);
  }
}

/** Waits out the longest backoff. Nobody presses Sync now or Retry all, or corrects the clock. */
async function drainQueue(phone) {
  await phone.waitUntilSyncIsIdle();
  phone.skipTime(MAX_RETRY_DELAY_MS);
  await phone.agent?.sync.syncIfDue();
  await phone.waitUntilSyncIsIdle();
}

/** Leaves `user` signed in with an empty queue. A revoked session ends during the first drain. */
async function recoverAgent({ user, phone }) {
  await drainQueue(phone);
  if (phone.agent?.user.id !== user.id) {
    if (phone.agent) await checkQueueIsEmpty(phone.agent);
    await phone.services.session.signOut();
    await phone.signIn(user);
    await drainQueue(phone);
  }
  await checkQueueIsEmpty(phone.agent);
}

async function recoverAndCheck(world, phones) {
  const { members, recorder } = world;
  recorder.log('Recovery');
  for (const phone of phones) await phone.stopFaults();
  for (const member of members) await member.phone.runInApp(() => recoverAgent(member));

  const tasks = await world.supervisor.listTaskDetails();
  await checkAttempts(world, tasks);
  tasks.forEach(checkWinners);
  for (const member of members.toReversed()) {
    member.phone.controls.setClock(Date.now());
    await recoverAgent(member);
    await checkPhone(world, member, tasks);
  }
}

/** Runs the steps of `scenario` with new agents and phones, then checks the invariants. */
export async function runScenario(hub, recorder, { initialTasks, steps }) {
  const phones = [...new Set(PHONE_INDEX_BY_AGENT)].map(
    () => new SimulatedPhone(hub.apiUrl, recorder),
  );
  const supervisor = new SimulatedSupervisor(hub, recorder);
  const members = [];
  for (const [agentIndex, newTasks] of initialTasks.entries()) {
    const user = await hub.createAgent();
    await supervisor.assignNewTasks(user, { newTasks });
    members.push({ user, phone: phones[PHONE_INDEX_BY_AGENT[agentIndex]] });
  }
  const world = { members, supervisor, recorder, captures: new Map() };

  try {
    for (const [stepIndex, step] of steps.entries()) {
      await runStep(world, step);
      if (stepIndex % LATE_REQUEST_STEP_INTERVAL !== 0) continue;
      for (const { network } of phones) await network.deliverLateRequests();
    }
    await recoverAndCheck(world, phones);
  } finally {
    phones.forEach((phone) => phone.stopProcess());
  }
  recorder.countWork('scenarios');
  recorder.countWork('steps', steps.length);
}
