import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from "fastify";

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

/** Returns Fastify's options for JSON logs without query text, comments, install ids or addresses. */
export function createLogOptions(
  level: string,
  destination?: LogDestination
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
