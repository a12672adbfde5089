import { createInterface } from 'node:readline';

/** Strangers choose the names that are printed, so none may carry a terminal's control codes. */
export const say = (...lines) =>
  console.log(lines.map((line) => line.replace(/\p{Cc}/gu, ' ')).join('\n'));

/** Throws unless the person answers yes. */
export async function confirm(question) {
  process.stdout.write(`${question} Type yes to go on: `);
  const lines = createInterface({ input: process.stdin });
  const { value: answer = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!/^y(es)?$/i.test(answer.trim())) throw new Error('\nNothing was changed.');
}
