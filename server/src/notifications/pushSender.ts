/** A push vendor's side of the server. Sikka ships with none. A send that rejects is retried. */
export interface PushSender {
  send(
    device: { token: string; platform: string },
    notification: { id: string; title: string; body: string; link: string },
  ): Promise<void>;
}
