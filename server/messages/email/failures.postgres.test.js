import { expect, test } from 'vitest';
import { failureOf } from './failures.js';

test.each([
  ['RCPT TO', '550 No such user', 'rejected'],
  ['RCPT TO', '550 5.1.1 <sender@example.com>: Recipient address rejected', 'rejected'],
  ['RCPT TO', '550 5.1.1 User unknown in relay recipient table', 'rejected'],
  ['RCPT TO', '553 5.1.3 The recipient address is not valid', 'rejected'],
  ['RCPT TO', '552 5.2.2 Mailbox full', 'rejected'],
  ['DATA', '550 5.1.1 Unknown user', 'rejected'],
  ['MAIL FROM', '550 No', 'sender_refused'],
  ['RCPT TO', '553 Not allowed', 'sender_refused'],
  ['RCPT TO', '550 5.1.0 <desk@example.com>: Sender address rejected', 'sender_refused'],
  ['RCPT TO', '550 Relaying denied', 'sender_refused'],
  ['RCPT TO', '554 5.7.1 Recipient address rejected: Access denied', 'sender_refused'],
  ['DATA', '554 Message rejected: Email address is not verified', 'sender_refused'],
  ['RCPT TO', '550 5.4.5 Daily sending limit exceeded', 'sender_refused'],
  ['RCPT TO', '450 4.2.0 Greylisted', 'unreachable'],
])('%s answered by "%s" means %s', (command, response, problem) => {
  expect(failureOf({ command, response, responseCode: parseInt(response) })).toMatchObject({
    problem,
    answer: response,
  });
});
