import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCaptureForm } from '../../dev/testing/captureActions';
import { openTask, pressButton, restartApp } from '../../dev/testing/renderApp';

async function openFilledForm() {
  const environment = await openCaptureForm({}, 'Deliver');
  const { agent, device, task } = environment;
  fireEvent.changeText(screen.getByLabelText('Received by'), 'Anil Nair');
  const signature = device.controls.sign();
  const getDraft = () => agent.drafts.get({ form: 'COMPLETION', taskIds: [task.id] });
  return { ...environment, signature, getDraft };
}

test('a process death in the middle of a form leaves a draft and no attempt', async () => {
  const environment = await openFilledForm();
  await waitFor(async () => expect(await environment.getDraft()).not.toBeNull());

  const { agent } = await restartApp(environment);
  await openTask(environment.task);
  await pressButton('Deliver');

  expect(await screen.findByLabelText('Received by')).toHaveDisplayValue('Anil Nair');
  expect(screen.getByTestId('signature-pad')).toHaveProp('initialSignature', environment.signature);
  expect(await agent.queries.getAttemptHistory(environment.task.id)).toEqual([]);
});

test('the draft is written at once when the app goes to the background', async () => {
  const { device, getDraft } = await openFilledForm();

  await act(async () => device.controls.setAppActive(false));

  expect(await getDraft()).toMatchObject({ receiverName: 'Anil Nair' });
});

test('an untouched form closes without a question', async () => {
  await openCaptureForm({}, 'Deliver');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Deliver' })).toBeOnTheScreen();
});

test('"Keep editing" returns to the filled form', async () => {
  await openFilledForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Received by')).toHaveDisplayValue('Anil Nair');
});

test.each([
  ['Keep draft and leave', 'Anil Nair'],
  ['Discard', 'Meera Nair'],
])('after "%s" the form opens again with %s', async (choice, expectedName) => {
  await openFilledForm();

  await pressButton('Back');
  await pressButton(choice);
  await pressButton('Deliver');

  expect(await screen.findByLabelText('Received by')).toHaveDisplayValue(expectedName);
});

test('no autosave follows the save', async () => {
  const { agent, device, getDraft } = await openFilledForm();

  await pressButton('Save delivery');
  await screen.findByText('Delivery saved');
  const saveDraft = jest.spyOn(agent.drafts, 'save');
  await act(async () => device.controls.setAppActive(false));

  expect(saveDraft).not.toHaveBeenCalled();
  expect(await getDraft()).toBeNull();
});
