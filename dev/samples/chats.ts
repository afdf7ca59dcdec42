import { chatEndpoints, chatFrames, type MessageContent } from '@sikka/contract/chat';
import type { FrameFields, FrameKind } from '@sikka/contract/live';
import { MINUTE } from '@sikka/contract/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getMediaPath } from '../../server/src/media/files';
import { scripts, type Line, type Script } from './chatScripts';
import type { Market, SampleServer } from './types';

const BETWEEN_LINES = 2 * MINUTE;

/** Hands a frame to the server as if it had come over this user's socket. */
async function sendAs<Kind extends FrameKind>(
  { frames }: SampleServer,
  userId: string,
  kind: Kind,
  fields: FrameFields<Kind>,
) {
  const from = { userId, sessionId: '', send() {}, close() {} };
  const frame = kind.schema.parse({ type: kind.type, ...fields });
  await frames.find(handler => handler.kind === kind)?.handle(frame, from);
}

async function contentOf(
  { media, settings }: SampleServer,
  line: Line,
  authorId: string,
  adId: string,
): Promise<MessageContent> {
  if (typeof line === 'string') return { kind: 'text', body: line };
  if ('lat' in line) return { kind: 'location', ...line };
  if ('adPhoto' in line) {
    const { key } = media.heldBy(adId)[line.adPhoto] ?? assert.fail('The ad has no such photo');
    const path = getMediaPath(settings.dataDir, key, 'full');
    const photo = await media.store(authorId, 'chat', { name: 'photo.jpg', path });
    return { kind: 'photo', mediaKey: photo.key };
  }
  const file = await media.keep(authorId, 'chat', {
    kind: 'file',
    contentType: 'application/octet-stream',
    fileName: line.fileName,
    full: Buffer.from(line.contents),
  });
  return { kind: 'file', mediaKey: file.key };
}

/** Plays a conversation about an ad, which began `age` milliseconds ago. */
export async function playChat(
  server: SampleServer,
  buyer: { id: string },
  ad: { id: string; sellerId: string },
  { age, lines, unread = 0 }: Pick<Script, 'age' | 'lines' | 'unread'>,
) {
  server.backdate(age);
  const { id: conversationId } = await server.call(buyer, chatEndpoints.start, { adId: ad.id });
  for (const [index, [side, line]] of lines.entries()) {
    const [authorId, readerId] =
      side === 'buyer' ? [buyer.id, ad.sellerId] : [ad.sellerId, buyer.id];
    server.backdate(age - index * BETWEEN_LINES);
    const content = await contentOf(server, line, authorId, ad.id);
    await sendAs(server, authorId, chatFrames.send, {
      conversationId,
      clientId: randomUUID(),
      ...content,
    });
    if (index < lines.length - unread) {
      await sendAs(server, readerId, chatFrames.read, { conversationId, seq: index + 1 });
    }
  }
  server.backdate(0);
}

export async function loadChats(server: SampleServer, { ads }: Market) {
  const person = (mailbox: string) => server.users.findOrCreate(`${mailbox}@sikka.example`);
  for (const script of scripts) {
    const { id } = person(script.seller);
    const ad = ads.find(
      ({ sellerId, kind, status }) =>
        sellerId === id && kind === script.kind && status === 'active',
    );
    assert.ok(ad, `${script.seller} has no active ${script.kind} ad`);
    await playChat(server, person(script.buyer), ad, script);
  }
}
