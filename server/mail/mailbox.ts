const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** One name for all the spellings of a lower-case address that reach the same inbox. */
export function mailboxOf(email: string): string {
  const [tagged = '', domain = ''] = email.split('@');
  const user = tagged.replace(/(?<=.)\+.*/, '');
  return GMAIL_DOMAINS.includes(domain) ? `${user.replaceAll('.', '')}@gmail.com` : `${user}@${domain}`;
}
