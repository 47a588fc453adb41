import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyReply, type FastifyRequest} from 'fastify';
import {readFileSync} from 'node:fs';
import type {Writable} from 'node:stream';
import type {Analyzer} from '../analyzers/Analyzer';
import {createOverloadError} from '../httpError';
import type {Settings} from '../settings';
import {decodeFrame} from './decodeFrame';

const MAX_BODY_BYTES = 2 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 30_000;

const readTlsOptions = ({TLS_CERT_FILE, TLS_KEY_FILE}: Settings) =>
  TLS_CERT_FILE && TLS_KEY_FILE
    ? {cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE)}
    : null;

const createAnalyzeHandler = (analyzer: Analyzer, maxPendingFrames: number) => {
  let pendingFrameCount = 0;
  return async (request: FastifyRequest, reply: FastifyReply) => {
    if (pendingFrameCount >= maxPendingFrames) {
      throw createOverloadError(
        `The server is at its limit of ${maxPendingFrames} pending frames.`,
      );
    }
    const disconnection = new AbortController();
    reply.raw.once('close', () => disconnection.abort());
    reply.header('cache-control', 'no-store');
    pendingFrameCount++;
    try {
      const image = await decodeFrame(request.body);
      return {boxes: await analyzer.analyze(image, disconnection.signal)};
    } finally {
      pendingFrameCount--;
    }
  };
};

export const createServer = async (
  settings: Settings,
  analyzer: Analyzer,
  logStream: Writable = process.stdout,
) => {
  const server = fastify({
    https: readTlsOptions(settings),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    logger: {
      level: settings.LOG_LEVEL,
      stream: logStream,
      // The default also logs the client's address.
      serializers: {req: ({method, url}) => ({method, url})},
    },
  });
  await server.register(rateLimit, {global: false});

  // The bytes decide whether the body is a JPEG, whatever its Content-Type.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', {parseAs: 'buffer'}, (_, body, done) =>
    done(null, body),
  );

  // Otherwise a connection that is busy at shutdown stays open for the keep-alive timeout.
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });

  server.get('/health', {logLevel: 'warn'}, () => ({status: 'ok'}));
  server.post(
    '/analyze',
    {
      config: {
        rateLimit: {
          max: settings.RATE_LIMIT_PER_MINUTE,
          timeWindow: '1 minute',
        },
      },
    },
    createAnalyzeHandler(analyzer, settings.MAX_PENDING_FRAMES),
  );
  server.addHook('onClose', analyzer.close);
  return server;
};
