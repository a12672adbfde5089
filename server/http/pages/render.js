import fs from 'node:fs';
import Handlebars from 'handlebars';

/** Templates escape every value that they are given. */
export const template = (file) => Handlebars.compile(fs.readFileSync(file, 'utf8'));

const frame = template(new URL('./frame.hbs', import.meta.url));

/** `content` is HTML from another template. */
export function sendPage(res, { caption, title, content }) {
  res.type('html').send(`<!doctype html>${frame({ caption, title, content })}`);
}
