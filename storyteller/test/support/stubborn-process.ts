import { serve } from '../../src/process/serve';

await serve(async () => ({
  info: null,
  async *answer(request) {
    yield { pid: process.pid, telemetryOff: process.env.ORT_DISABLE_TELEMETRY };
    if (request === 'hang') {
      process.removeAllListeners('message');
      yield 'hanging';
      await new Promise(() => undefined);
    }
  },
}));
