/** Gives `{ serverUrl, inviteCode }` for an address as people type it, or any link to that server. */
export function readServerAddress(text) {
  const typed = text.trim();
  try {
    const url = new URL(typed.includes('://') ? typed : `https://${typed}`);
    // A ticket's code or an email address would pass for a host name.
    if (!/^https?:$/.test(url.protocol) || url.username || !/[.:]/.test(typed)) return undefined;
    return { serverUrl: url.origin, inviteCode: url.searchParams.get('code') ?? undefined };
  } catch {
    return undefined;
  }
}

/** Throws unless a server of this product answers there. It is sent nothing of this device's. */
export async function checkServer(connection, serverUrl) {
  const about = await connection.send({ serverUrl, call: 'GET /server' }).catch(() => null);
  if (about?.product !== 'boat-tours')
    throw new Error(
      `No Boat Tours server answers at ${serverUrl}. Check the address and your signal.`,
    );
}
