import {ValidationError} from 'yup';
import {createBuiltInAnalyzer} from './analyzers/builtInAnalyzer';
import {createVisionServerAnalyzer} from './analyzers/visionServerAnalyzer';
import {createServer} from './http/createServer';
import {parseSettings, type Settings} from './settings';

const createAnalyzer = async (settings: Settings) =>
  settings.VISION_SERVER_URL && settings.VISION_MODEL
    ? createVisionServerAnalyzer({
        baseUrl: settings.VISION_SERVER_URL,
        model: settings.VISION_MODEL,
        apiKey: settings.VISION_API_KEY,
        boxFormat: settings.VISION_BOX_FORMAT,
        timeoutMs: settings.VISION_TIMEOUT_MS,
      })
    : createBuiltInAnalyzer(settings.WORKER_COUNT);

try {
  const settings = parseSettings(process.env);
  const server = await createServer(settings, await createAnalyzer(settings));
  // Not `once`: under npm, Ctrl-C arrives twice, and the second would cut the drain short.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => server.close());
  }
  await server.listen({host: settings.HOST, port: settings.PORT});
} catch (error) {
  console.error(
    ValidationError.isError(error)
      ? `Invalid settings:\n${error.errors.join('\n')}`
      : error,
  );
  process.exit(1);
}
