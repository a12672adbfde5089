/** Keys in a head count and records it. */
export async function enterCount(phone, guests, crew) {
  for (const digit of String(guests)) await phone.tap(`Key ${digit}`);
  await phone.choose(String(crew));
  await phone.tap('Record the count');
}
