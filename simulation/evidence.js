// Real processes never interleave twice alike, so a day that fails leaves all that explains it.
import fs from 'node:fs';
import path from 'node:path';

/** Writes each device's writes, what the tally holds and the server's manifests as JSON. */
export async function saveEvidence(file, { owner, office, phones, tally }) {
  const evidence = {
    writes: phones.map(({ ledger }) =>
      [...ledger.values()].map(({ first, reply, ...write }) => write),
    ),
    loads: tally.loads.map((load) => ({
      ...load,
      parties: Object.fromEntries(tally.peopleOn(load).parties),
    })),
    manifests: await Promise.all(office.trips.map(owner.manifest)),
  };
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, JSON.stringify(evidence));
}
