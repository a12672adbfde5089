// Whose fault it is when an SMTP server does not take a message.

const ABOUT_ONE_MESSAGE = ['MAIL FROM', 'RCPT TO', 'DATA'];

// Servers often wait until RCPT TO or DATA to refuse the sender, so the command does not tell.
const NAMES_SENDER = /\b(sender|from address)/i;
const NAMES_POLICY =
  /\b(relay|authenticat|sending|daily|hourly|rate.?limit|too many|5\.4\.5|5\.7\.\d|5\.1\.[78]\b)/i;
// RFC 3463: the destination's address, or a mailbox that is disabled or full.
const NAMES_MAILBOX = /\b5\.(1\.([0-46]|10)|2\.[12])\b/;

function blamesRecipient({ command, responseCode, response }) {
  const words = response.replace(/\S+@\S+/g, '');
  if (command === 'MAIL FROM' || NAMES_SENDER.test(words)) return false;
  if (NAMES_MAILBOX.test(words)) return true;
  const isPolicy = NAMES_POLICY.test(words) || [530, 553, 554].includes(responseCode);
  return command === 'RCPT TO' && !isPolicy;
}

/**
 * @typedef {object} Failure
 * @property {string} problem A key of MAIL_PROBLEMS.
 * @property {string | null} answer What the mail server said.
 * @property {'message' | 'company' | 'server'} scope Whose mail would fail in the same way.
 *
 * @returns {Failure}
 */
export function failureOf(error) {
  const { code, command, responseCode, response } = error;
  const failure = (problem, scope) => ({ problem, scope, answer: response?.slice(0, 500) ?? null });

  if (code === 'EAUTH') return failure('login_refused', 'server');
  if (command === 'STARTTLS' && response) return failure('no_tls', 'server');
  if (code === 'EENVELOPE' && !response) return failure('rejected', 'message');
  if (!ABOUT_ONE_MESSAGE.includes(command))
    return { ...failure('unreachable', 'server'), answer: error.message.slice(0, 500) };
  if (!(responseCode >= 500))
    return failure(
      'unreachable',
      command === 'RCPT TO' && responseCode !== 421 ? 'message' : 'company',
    );
  return blamesRecipient(error)
    ? failure('rejected', 'message')
    : failure('sender_refused', 'company');
}
