import { SECOND_MS } from '../../src/constants/durations';
import { AwbRejectedError } from '../../src/domain/errors';
import { CAPTURE_ACTIONS, listTasks } from './captureActions';
import { selectItem } from './scenarios';

/** Actions in the signed-in app. Each takes `{agent, phone, ...world}` and its parameters. */
export const AGENT_ACTIONS = {
  ...CAPTURE_ACTIONS,

  /** The AWBs can be unassigned, finished, another agent's, or unknown and scanned by two agents. */
  async submitSelfRunSheet({ agent, supervisor }, { selectors }) {
    for (const selector of selectors) {
      await agent.selfRunSheets.addAwb(supervisor.selectAwb(selector)).catch((error) => {
        if (!(error instanceof AwbRejectedError)) throw error;
      });
    }
    await agent.selfRunSheets.submit();
  },

  async retryTask({ agent }, { selector }) {
    const task = selectItem(await listTasks(agent, ({ status }) => status === 'FAILED'), selector);
    if (task) await agent.selfRunSheets.retryTask(task.id);
  },

  signOut: ({ phone }) => phone.services.session.signOut(),
  syncNow: ({ agent }) => agent.sync.syncNow(),
  retryAll: ({ agent }) => agent.sync.retryAll(),
  advanceClock: ({ phone }, { durationMs }) => phone.controls.advanceClock(durationMs),
  emitFix: ({ phone }, { selector }) => phone.controls.emitFix({ lat: 12.5 + selector / 1000 }),

  setOnline({ phone, recorder }, { isOnline }) {
    if (!isOnline && phone.controls.getState().isOnline) recorder.recordFault('NETWORK_LOSS');
    phone.controls.setOnline(isOnline);
  },

  async jumpClock({ phone, recorder }, { clockOffsetMs }) {
    recorder.recordFault('CLOCK_JUMP');
    phone.controls.setClock(Date.now() + clockOffsetMs);
    // The app notices at its next poll, which also purges.
    await phone.controls.advanceClock(10 * SECOND_MS);
  },
};
