/** How many emails a day go out for a later company, on a server where anyone may sign up. */
export const DAILY_MAIL_LIMIT = 200;

/** Why an email has not gone. All but the first and the last leave it waiting. */
export const MAIL_PROBLEMS = {
  not_set_up: 'Email is not set up.',
  unreachable: 'The mail server did not take it.',
  no_tls: 'The mail server offers no encryption (STARTTLS), so it was not given the password.',
  login_refused: 'The mail server refused the user name or password.',
  sender_refused: 'The mail server refused to send for this sender.',
  over_limit: `This server sends at most ${DAILY_MAIL_LIMIT} emails a day for your company.`,
  rejected: 'The mail server refused this address. Check it.',
};
