import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FACES = ['ibm-plex-sans/400', 'ibm-plex-sans/700', 'jetbrains-mono/700'];

/** Writes fonts.css, with a file for each alphabet of each face. */
export function copyFonts(folder) {
  const sheets = FACES.map((face) => {
    const sheet = fileURLToPath(import.meta.resolve(`@fontsource/${face}.css`));
    const css = fs.readFileSync(sheet, 'utf8');
    for (const [file] of css.matchAll(/files\/[\w-]+\.woff2/g))
      fs.cpSync(path.join(path.dirname(sheet), file), path.join(folder, file));
    return css;
  });
  fs.writeFileSync(path.join(folder, 'fonts.css'), sheets.join('\n'));
}
