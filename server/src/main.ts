import { buildServer } from './buildServer';
import { closeContext, openContext } from './context';
import { SECOND_MS } from './durations';
import { reportFatalError } from './reportFatalError';
import { readSettings } from './settings';
import { startSweeper } from './sweeper/sweeper';

const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;

/** The listeners remain, because npm forwards a second copy of a signal. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer(): Promise<void> {
  const settings = readSettings(process.env);
  const context = await openContext(settings);
  try {
    const app = await buildServer(context, {
      trustProxy: settings.trustProxy,
      logStream: process.stdout,
    });
    const stopSignal = waitForStopSignal();
    await app.listen({ host: settings.host, port: settings.port });
    const stopSweeper = startSweeper(context, app.log);

    await stopSignal;
    app.log.info('Shutting down');
    setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    await Promise.all([app.close(), stopSweeper()]);
  } finally {
    await closeContext(context);
  }
}

runServer().catch(reportFatalError);
