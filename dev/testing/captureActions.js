import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTask, pressButton, renderApp } from './renderApp';

/** Starts the app with one task, and opens the form behind the task detail's `buttonName`. */
export async function openCaptureForm(taskFields, buttonName, prepare) {
  const tasks = [{ consigneeName: 'Meera Nair', ...taskFields }];
  const environment = await renderApp({ tasks, prepare });
  const [task] = environment.tasks;
  await openTask(task);
  await pressButton(buttonName);
  await screen.findByRole('button', { name: /^Save/ });
  return { ...environment, task };
}

export async function chooseOption(label, optionLabel) {
  const findOptionIndex = () =>
    screen.getByLabelText(label).props.items.findIndex((item) => item.label === optionLabel);
  await waitFor(() => expect(findOptionIndex()).not.toBe(-1));
  const nativeEvent = { position: findOptionIndex() };
  fireEvent(screen.getByLabelText(label), 'select', { nativeEvent });
}

export async function takePhoto() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
  await pressButton('Take photo');
}

export async function addFailurePhoto() {
  await pressButton('Add photo');
  await takePhoto();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull());
}

/** Holds `value` in front of the scanner, once it runs, for `frameCount` frames. */
export async function scanLabel(device, value, frameCount = 2) {
  await waitFor(() => expect(device.controls.isScanning()).toBe(true));
  for (let index = 0; index < frameCount; index += 1) device.controls.scan([value]);
}

export async function typeAwb(awb, buttonName) {
  fireEvent.changeText(await screen.findByLabelText(/type (an|the) AWB/i), awb);
  await pressButton(buttonName);
}

/** Resolves with the server's records of one collection, once it holds `expectedCount` of them. */
export async function waitForRecords(collection, expectedCount) {
  await waitFor(() => expect(collection.size).toBe(expectedCount));
  return [...collection.values()];
}
