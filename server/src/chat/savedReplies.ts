import { savedReplyEndpoints } from '@sikka/contract/savedReplies';
import type { Context } from '../feature';
import { route } from '../http/route';

export const createSavedReplyRoutes = ({ db }: Context) => [
  route(savedReplyEndpoints.get, ({ user }) => {
    const [json] = db.column<string>('SELECT texts FROM saved_replies WHERE userId = ?', user.id);
    return { texts: json ? (JSON.parse(json) as string[]) : null };
  }),
  route(savedReplyEndpoints.set, ({ user, body }) => {
    const texts = [...new Set(body.texts)];
    db.run('INSERT OR REPLACE INTO saved_replies VALUES (?, ?)', user.id, JSON.stringify(texts));
    return { texts };
  }),
];
