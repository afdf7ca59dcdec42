/** Writes one `AppMessage` to the VM's standard output. */
export const sendToHost = message => globalThis.print(JSON.stringify(message));

export const reportError = error =>
  sendToHost({ type: 'error', message: error?.stack ?? String(error) });
