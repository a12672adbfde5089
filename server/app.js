import { once } from 'node:events';
import { createSessions } from './accounts/sessions.js';
import { jobs, routes } from './areas.js';
import { createBookingBatches } from './bookings/batches.js';
import { offerTasks } from './commands/channel.js';
import { createBackups } from './db/backups/backups.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { createExpressApp } from './http/express-app.js';
import { createHttpServer } from './http/http-server.js';
import { createLimits } from './http/limits.js';
import { createLive } from './http/live.js';
import { createLog } from './log.js';
import { createMailer } from './messages/mailer.js';
import { startJobs } from './scheduler.js';
import { localWeather } from './departures/weather/local-source.js';

const SHUTDOWN_GRACE_MS = 3000;

/** Builds the dependencies that routes and jobs share, migrates and listens. */
export async function startServer(
  settings,
  { log = createLog(settings), weather = localWeather(settings) } = {},
) {
  const db = await openDatabase(settings, log);
  await migrate(db);

  const deps = {
    settings,
    log,
    db,
    weather,
    sessions: createSessions(db),
    mailer: createMailer(settings),
  };
  deps.bookingBatches = createBookingBatches(deps);
  deps.backups = createBackups(deps);
  deps.limits = createLimits(deps);
  deps.live = createLive(deps);

  const server = createHttpServer(createExpressApp(routes, deps));
  deps.live.attach(server);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const stopTasks = settings.DATABASE_URL ? undefined : await offerTasks(deps);
  const stopJobs = startJobs(jobs, deps);

  const { address, family, port } = server.address();
  return {
    url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`,
    deps,
    /** Lets requests and mail that are under way finish. */
    async stop() {
      const impatience = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await Promise.all([deps.live.close(), stopJobs(), stopTasks?.()]);
      clearTimeout(impatience);
      deps.mailer?.close();
      await db.close();
    },
  };
}
