import { chatFrames, type MessageContent } from '@sikka/contract/chat';
import type { ErrorBody } from '@sikka/contract/endpoint';
import type { MediaKind } from '@sikka/contract/media';
import type { ProposalContent } from '@sikka/contract/proposals';
import { SECOND } from '@sikka/contract/time';
import type { Files, KeptFile } from '../device/types';
import { firstOf } from './firstOf';
import type { Http } from './http';
import { hasCode } from './requestError';
import type { Socket } from './socket';
import { uploadMedia } from './uploadMedia';

type Content = MessageContent | ProposalContent;

/** A message's content before its file is uploaded. */
export type Unsent = Exclude<Content, { mediaKey: string }> | { kind: MediaKind; file: KeptFile };

export type Parcel = Unsent & { clientId: string; conversationId: string };

export type SendError = Pick<ErrorBody, 'code' | 'retryAfterSeconds'>;

export interface CourierParts {
  socket: Socket;
  http: Http;
  files: Files;
}

interface Trip {
  signal: AbortSignal;
  /** Hears how much of the file has gone, then undefined when the upload ends. */
  onProgress(fraction: number | undefined): void;
}

const RETRY_DELAYS = [SECOND / 2, SECOND, 3 * SECOND];
const TIME_TO_ACKNOWLEDGE = 10 * SECOND;

/** What may go better next time. Anything else is a refusal, which is not retried. */
const SETBACKS = [
  'network',
  'timeout',
  'serverError',
  'diskFull',
  'tooManyRequests',
  'unknownUpload',
];

const pause = (ms: number) => new Promise<void>(resolve => setTimeout(resolve, ms));

async function contentOf(parts: CourierParts, unsent: Unsent, trip: Trip): Promise<Content> {
  if (unsent.kind === 'text') return { kind: unsent.kind, body: unsent.body };
  if (unsent.kind === 'location') return { kind: unsent.kind, lat: unsent.lat, lng: unsent.lng };
  if (unsent.kind === 'offer') return { kind: unsent.kind, amountAed: unsent.amountAed };
  if (unsent.kind === 'viewing') {
    return { kind: unsent.kind, startsAt: unsent.startsAt, place: unsent.place };
  }
  const file = await parts.files
    .reopen(unsent.file)
    .catch(() => Promise.reject({ code: 'unreadableMedia' }));
  trip.onProgress(0);
  const { kind, mediaKey } = await uploadMedia(parts, file, 'chat', trip).finally(() =>
    trip.onProgress(undefined),
  );
  return { kind, mediaKey };
}

async function transmit(socket: Socket, parcel: Parcel, content: Content) {
  const { clientId, conversationId } = parcel;
  socket.send(chatFrames.send, { clientId, conversationId, ...content });
  const error = await firstOf<SendError | undefined>(settle => {
    const timer = setTimeout(() => settle({ code: 'timeout' }), TIME_TO_ACKNOWLEDGE);
    return [
      () => clearTimeout(timer),
      socket.on(chatFrames.state, state => state.clientId === clientId && settle(undefined)),
      socket.on(chatFrames.refused, refusal => refusal.clientId === clientId && settle(refusal)),
      socket.onReadyChange(() => settle({ code: 'network' })),
    ];
  });
  if (error) throw error;
}

/** Carries one message until the server has it, or rejects with why it cannot be sent. */
export async function deliver(parts: CourierParts, parcel: Parcel, trip: Trip) {
  const { socket } = parts;
  let content: Content | undefined;
  let retries = 0;

  // One step a round, so that nothing is sent for a user who has signed out meanwhile.
  while (!trip.signal.aborted) {
    try {
      if (!socket.isReady()) await firstOf(settle => [socket.onReadyChange(settle)]);
      else if (!content) content = await contentOf(parts, parcel, trip);
      else return await transmit(socket, parcel, content);
    } catch (error) {
      // The sign-in has ended, and the message waits for its author to return.
      if (hasCode(error, 'unauthorized') && !socket.isReady()) continue;
      if (!SETBACKS.some(code => hasCode(error, code))) throw error;
      if (hasCode(error, 'unknownUpload')) content = undefined;
      // Only an attempt made while connected counts.
      if (!(await socket.isAlive())) continue;
      const delay = RETRY_DELAYS[retries++];
      if (delay === undefined) throw error;
      await pause(delay);
    }
  }
}
