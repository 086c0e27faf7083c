// Request bodies of the agent routes.
import { randomUUID } from 'node:crypto';

export const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

function buildAttempt(task, fields) {
  return {
    id: randomUUID(),
    taskId: task.id,
    runSheetId: task.runSheetId,
    lat: task.lat,
    lng: task.lng,
    accuracyM: 8,
    capturedAt: new Date().toISOString(),
    ...fields,
  };
}

export function buildDelivery(task, fields) {
  const proof = { receiverName: 'Meera Nair', relation: 'SELF', signatureMediaId: randomUUID() };
  return buildAttempt(task, { outcome: 'DONE', ...proof, ...fields });
}

export function buildFailure(task, fields) {
  const proof = { reasonCode: 'CONSIGNEE_UNAVAILABLE', photoMediaIds: [randomUUID()] };
  return buildAttempt(task, { outcome: 'FAILED', ...proof, ...fields });
}

export function buildMediaForm(
  attempt,
  { id = attempt.signatureMediaId, kind = 'SIGNATURE', png = ONE_PIXEL_PNG } = {},
) {
  const form = new FormData();
  form.append('id', id);
  form.append('attemptId', attempt.id);
  form.append('kind', kind);
  form.append('file', new Blob([png], { type: 'image/png' }), 'proof.png');
  return form;
}

export function buildPing(fields) {
  const position = { lat: 12.9719, lng: 77.6412, accuracyM: null };
  const battery = { batteryPct: 76, charging: false };
  return { id: randomUUID(), ...position, ...battery, at: new Date().toISOString(), ...fields };
}
