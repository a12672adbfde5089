import { searchText } from '#domain/bookings/search.js';
import { HOUR } from '#domain/time.js';
import { lockStaleBookings, setSearchTexts } from './queries.js';

/** Renews a batch of the search texts that a migration has marked, and says whether it found any. */
export const renewSearchTexts = (deps) =>
  deps.db.transaction(async (db) => {
    const texts = (await lockStaleBookings(db)).map((booking) => ({
      id: booking.id,
      companyId: booking.companyId,
      text: searchText(booking),
    }));
    if (texts.length) await setSearchTexts(db, texts);
    return texts.length > 0;
  });

export const jobs = [{ name: 'Renew search texts', every: HOUR, run: renewSearchTexts }];
