import writeWorkbook from 'write-excel-file/node';

/** Posts a file, and gives the status and the body. */
export async function sendFile({ url, token }, file, { choices, ...options } = {}) {
  const query = new URLSearchParams({
    ...options,
    ...(choices && { choices: JSON.stringify(choices) }),
  });
  const reply = await fetch(`${url}/booking-imports?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body: file,
  });
  return { status: reply.status, body: await reply.json() };
}

/** Gives the report, and throws on a refusal. */
export async function importFile(...args) {
  const { status, body } = await sendFile(...args);
  if (status !== 200) throw new Error(`The import gave ${status}: ${JSON.stringify(body)}`);
  return body;
}

const asCell = (value) => (value instanceof Date ? { value, format: 'yyyy-mm-dd hh:mm' } : value);

/** The bytes of an .xlsx file that has each sheet's rows under its name. */
export const workbook = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map((row) => row.map(asCell)),
    })),
  ).toBuffer();
