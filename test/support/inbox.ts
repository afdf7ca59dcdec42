import { notificationEndpoints } from '@sikka/contract/notifications';

/** A user's whole inbox, once the server has finished its background work. */
export async function inboxOf(server, user) {
  await server.jobs.runAll();
  const items = [];
  let after;
  do {
    const page = await user.call(notificationEndpoints.list, { after });
    items.push(...page.items);
    after = page.nextCursor;
  } while (after);
  return items;
}
