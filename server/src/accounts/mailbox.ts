const GMAIL_DOMAIN = /@(?:gmail|googlemail)\.com$/;

/** Turns `name+tag@example.com` into `name@example.com`. */
export const removeTag = (email: string) => email.replace(/^([^+]+)\+.*@/, '$1@');

export const isGmail = (email: string) => GMAIL_DOMAIN.test(email);

/** The address that all aliases of `email` deliver to. Gmail also ignores dots. */
export function getMailbox(email: string) {
  const address = removeTag(email);
  if (!isGmail(address)) return address;
  return `${address.replace(GMAIL_DOMAIN, '').replaceAll('.', '')}@gmail.com`;
}
