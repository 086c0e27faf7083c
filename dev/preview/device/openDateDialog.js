export function openDateDialog({ value, minimumDate, maximumDate }) {
  const dialog = document.createElement('dialog');
  dialog.className = 'date-dialog';
  dialog.innerHTML = `
    <form method="dialog">
      <label>Select date <input type="date" required /></label>
      <button value="confirm">OK</button>
      <button value="cancel" formnovalidate>Cancel</button>
    </form>`;
  const input = dialog.querySelector('input');
  Object.assign(input, { value: value ?? '', min: minimumDate ?? '', max: maximumDate ?? '' });
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm' ? input.value : null);
    });
  });
}
