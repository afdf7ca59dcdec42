import { notificationEndpoints } from '@sikka/contract/notifications';
import { reviewEndpoints } from '@sikka/contract/reviews';
import { languageOfText } from '@sikka/contract/textLanguage';
import { DAY } from '@sikka/contract/time';
import { playChat } from './chats';
import { seeded } from './random';
import type { Market, SampleServer } from './types';

const greetings = { en: 'Hello, is this still available?', ar: 'السلام عليكم، هل الإعلان متاح؟' };

const answers = {
  en: 'Yes, it is. When would you like to see it?',
  ar: 'وعليكم السلام، نعم متاح.',
};

const APOLOGY = 'Thank you for your patience. We were short-staffed that week, and are sorry.';

const opinions = {
  en: [
    [5, 'Exactly as described. We met at the test centre and the transfer took under an hour.'],
    [5, 'Quick replies, no pressure, and all the papers were ready when I arrived.'],
    [5, 'Honest about every detail. I would buy from them again.'],
    [4, 'Smooth deal overall. Not much room on the price, but it was a fair one.'],
    [4, ''],
    [3, 'Fine in the end, but I waited two days for an answer and the meeting was moved twice.'],
  ],
  ar: [
    [5, 'تعامل راقٍ وصدق في الوصف، وخلصنا نقل الملكية في نفس اليوم.'],
    [5, 'رد سريع والتزام بالموعد. أنصح بالتعامل معه.'],
    [4, 'تجربة طيبة، والسعر أعلى من السوق بقليل.'],
  ],
} as const;

/** Private sellers are buyers too: each chats with some of the others, then reviews them. */
export async function loadReviews(server: SampleServer, { people, ads, logins }: Market) {
  const random = seeded('reviews');
  const isLogin = (id: string) => Object.values(logins).some(login => login.id === id);
  const buyers = people.filter(({ id, sellerType }) => sellerType === 'private' && !isLogin(id));

  for (const seller of people) {
    const ad = ads.findLast(each => each.sellerId === seller.id && each.status === 'active');
    if (!ad) continue;
    const unused = { en: random.shuffled(opinions.en), ar: random.shuffled(opinions.ar) };
    const likelihood = isLogin(seller.id) ? 1 : seller.sellerType === 'trader' ? 0.7 : 0.15;

    for (const buyer of buyers.filter(({ id }) => id !== seller.id && random.chance(likelihood))) {
      const language = languageOfText(buyer.displayName) === 'ar' ? 'ar' : 'en';
      const [stars, text] = unused[language].pop() ?? [5, ''];
      const age = (buyers.length - buyers.indexOf(buyer) + 1) * 3 * DAY;
      await playChat(server, buyer, ad, {
        age,
        lines: [
          ['buyer', greetings[language]],
          ['seller', answers[language]],
        ],
      });
      server.backdate(age - DAY);
      const bought = stars === 5;
      const { id } = await server.call(buyer, reviewEndpoints.create, {
        id: seller.id,
        stars,
        text,
        bought,
      });
      if (bought)
        await server.call(seller, reviewEndpoints.answerPurchase, { id, answer: 'confirmed' });
      if (stars <= 3) await server.call(seller, reviewEndpoints.saveReply, { id, text: APOLOGY });
      // An unread notification would be e-mailed to the development mailbox.
      await server.call(seller, notificationEndpoints.markRead, {});
    }
  }
  server.backdate(0);
}
