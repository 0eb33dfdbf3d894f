import type { Dialogs, DialogText } from 'src/services/types';

/** Resolves to the label of the pressed button, or to "" when the dialog is dismissed. */
function showDialog({ title, message }: DialogText, buttonLabels: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    ...buttonLabels.map(label =>
      Object.assign(document.createElement('button'), { textContent: label, value: label }),
    ),
  );
  dialog.append(
    Object.assign(document.createElement('h2'), { textContent: title }),
    Object.assign(document.createElement('p'), { textContent: message }),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

export const browserDialogs: Dialogs = {
  confirmAction: async ({ confirmLabel, ...text }) =>
    (await showDialog(text, ['Cancel', confirmLabel])) === confirmLabel,
  showMessage: text => void showDialog(text, ['OK']),
};
