import type { Http } from './http';
import { createSignal } from './signal';
import type { Socket } from './socket';

/** Records, until the app restarts, that the server has refused this version. */
export function createAppUpdate(http: Http, socket: Socket) {
  const changes = createSignal();
  let isRequired = false;

  function requireUpdate() {
    isRequired = true;
    changes.emit();
  }

  http.onUpdateRequired(requireUpdate);
  socket.onUpdateRequired(requireUpdate);
  return { isRequired: () => isRequired, onChange: changes.listen };
}
