type Answer = { choice: string; store: string };

const FORM = `
  <form method="dialog" style="display: grid; gap: 8px; width: 230px; font: 14px system-ui">
    <strong>Stand-in store</strong>
    <span>No money changes hands.</span>
    <select name="store" aria-label="Store">
      <option value="apple">App Store</option>
      <option value="google">Google Play</option>
    </select>
    <button value="paid">Pay</button>
    <button value="pending">Leave pending</button>
    <button value="declined">Decline the card</button>
    <button value="">Cancel</button>
  </form>
  <style>dialog :is(button, select) { min-height: 44px }</style>`;

/** Takes the place of the store's payment sheet. Cancelling gives an empty choice. */
export function askHowToPay(): Promise<Answer> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Stand-in store';
  dialog.innerHTML = FORM;
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      const [store] = dialog.getElementsByTagName('select');
      dialog.remove();
      resolve({ choice: dialog.returnValue, store: store.value });
    }),
  );
}
