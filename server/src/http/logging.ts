import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from "fastify";
import pino from "pino";

const LOG_BUFFER_BYTES = 4096;
const LOG_FLUSH_INTERVAL_MS = 250;

export interface LogDestination {
  write(line: string): void;
}

/** Replaces the log lines of Fastify that contain the URL, which holds the query text. */
class PrivateLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime * 10) / 10,
      },
      "request completed"
    );
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest): void {
    request.log.warn("handler finished after the reply was sent");
  }

  override headersAlreadySent(error: unknown, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}

/** Standard output, with one write for many lines. pino flushes the buffer when the process exits. */
function createBufferedDestination(): LogDestination {
  return pino.destination({
    sync: false,
    minLength: LOG_BUFFER_BYTES,
    periodicFlush: LOG_FLUSH_INTERVAL_MS,
  });
}

/** Returns Fastify's options for JSON logs without query text, comments, install ids or addresses. */
export function createLogOptions(
  level: string,
  destination: LogDestination = createBufferedDestination()
): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logController: new PrivateLogController(),
    logger: {
      level,
      stream: destination,
      serializers: {
        // The default serializer copies every property, and pg's `detail` quotes row values.
        err: (error) => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack ?? "",
        }),
      },
    },
  };
}
