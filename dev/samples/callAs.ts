import { describeRequest, type Endpoint, type Input, type Reply } from '@sikka/contract/endpoint';
import type { Server } from '../../server/src/server';

export const callAs =
  ({ sessions }: Server, serverUrl: string) =>
  async <E extends Endpoint>(user: { id: string }, endpoint: E, input: Input<E>) => {
    const { url, body } = describeRequest(endpoint, input);
    const { accessToken, refreshToken } = sessions.start(user.id);
    const response = await fetch(serverUrl + url, {
      method: endpoint.method,
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    sessions.signOut(refreshToken);
    if (!response.ok) throw new Error(`${endpoint.method} ${url}: ${await response.text()}`);
    return (endpoint.reply && (await response.json())) as Reply<E>;
  };
