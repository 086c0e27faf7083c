import { findSameAddressTasks } from '../../src/domain/bulkDelivery';
import { getCashDueMinor, isOpenTask, isPickup } from '../../src/domain/tasks';
import { buildFix, buildSignature, ONE_PIXEL_JPEG } from '../testing/captureValues';
import { selectItem, sortByAwb } from './scenarios';

export async function listTasks(agent, isIncluded) {
  const { tasks } = await agent.queries.getWorkday();
  return sortByAwb(tasks.filter(isIncluded));
}

function getCollectedMinor(task, capture) {
  if (capture.outcome === 'FAILED') return 0;
  return task.status === 'PENDING_VERIFY' ? capture.amountMinor : getCashDueMinor([task]);
}

/** Presses Save. If the process dies meanwhile, `capture.state` stays INTERRUPTED. */
async function saveDraft({ agent, captures, recorder }, draft) {
  const { marker, signature, images } = await agent.drafts.get(draft);
  const tasks = await agent.queries.getTasks(draft.taskIds);
  const capture = captures.get(marker);
  const amounts = tasks.map((task) => getCollectedMinor(task, capture));
  recorder.log(`  Saving ${marker}: ${tasks.map(({ awb, status }) => `${awb} ${status}`)}`);
  Object.assign(capture, {
    state: 'INTERRUPTED',
    cashByAwb: Object.fromEntries(tasks.map(({ awb }, index) => [awb, amounts[index]])),
  });

  const save =
    capture.outcome === 'FAILED'
      ? agent.attempts.saveFailure({
          taskId: draft.taskIds[0],
          reasonCode: 'OTHER',
          remark: marker,
          photos: images,
          fix: buildFix(),
        })
      : agent.attempts.saveCompletion({
          taskIds: draft.taskIds,
          receiverName: marker,
          relation: 'SELF',
          codCollectedMinor: amounts.reduce((total, amount) => total + amount) || null,
          signature,
          podMedia: images[0] ?? null,
          fix: buildFix(),
        });
  await save.catch((error) => {
    capture.state = 'UNSAVED';
    throw error;
  });
  capture.state = 'SAVED';
}

/**
 * Fills in a form as the screens do, and notes in `captures` what the server must end up with.
 * The marker is the attempt's receiver name or remark, and is part of each of its files.
 */
async function fillInForm(context, tasks, { outcome, imageCount, amountMinor, isLeftAsDraft }) {
  if (!tasks[0]) return;
  const { agent, captures, phone } = context;
  const isFailure = outcome === 'FAILED';
  const draft = { form: isFailure ? 'FAILURE' : 'COMPLETION', taskIds: tasks.map(({ id }) => id) };
  const marker = `Capture ${captures.size}`;
  const isSigned = !isFailure && !(isPickup(tasks[0]) && imageCount > 0);
  const signature = isSigned ? buildSignature(marker) : null;
  const imageFiles = Array.from({ length: imageCount }, (_value, index) =>
    Buffer.concat([ONE_PIXEL_JPEG, Buffer.from(`${marker} image ${index}`)]),
  );
  const files = [signature?.pngBase64, ...imageFiles.map((file) => file.toString('base64'))];
  captures.set(marker, {
    state: 'UNSAVED',
    agentId: agent.user.id,
    outcome,
    amountMinor,
    filesBase64: files.filter(Boolean),
  });

  const images = [];
  for (const content of imageFiles) {
    const sourceUri = phone.controls.createImage({ width: 1, height: 1, content });
    const kind = isFailure ? 'FAIL_PHOTO' : 'POD';
    images.push(await agent.drafts.storeImage(draft, { kind, sourceUri }));
  }
  await agent.drafts.save(draft, { marker, signature, images });
  if (!isLeftAsDraft) await saveDraft(context, draft);
}

async function selectOpenTask({ agent }, { selector }) {
  return selectItem(await listTasks(agent, isOpenTask), selector);
}

export const CAPTURE_ACTIONS = {
  async completeTask(context, action) {
    const form = { ...action, outcome: 'DONE', imageCount: Number(action.hasDocument) };
    await fillInForm(context, [await selectOpenTask(context, action)], form);
  },

  async failTask(context, action) {
    const form = { ...action, outcome: 'FAILED', imageCount: action.photoCount };
    await fillInForm(context, [await selectOpenTask(context, action)], form);
  },

  async deliverInBulk(context, action) {
    const openTasks = await listTasks(context.agent, isOpenTask);
    const task = selectItem(openTasks, action.selector);
    const tasks = task ? findSameAddressTasks(task, openTasks).slice(0, action.taskCount) : [];
    await fillInForm(context, tasks, { ...action, outcome: 'DONE', imageCount: 1 });
  },

  async resumeDraft(context) {
    const { draft } = await context.agent.queries.getWorkday();
    if (draft) await saveDraft(context, draft);
  },

  async discardDraft({ agent }) {
    const { draft } = await agent.queries.getWorkday();
    if (draft) await agent.drafts.discard(draft);
  },
};
