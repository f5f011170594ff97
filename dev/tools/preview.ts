import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { extname, join } from "node:path";

import serveHandler from "serve-handler";

import { API_URL_META_NAME } from "../preview/apiUrlMeta";
import { EXPO_PROJECT_DIRECTORY, REPOSITORY_DIRECTORY } from "../runner/paths";
import { runExpoExport } from "./expo-export";

export const PREVIEW_DIRECTORY = join(REPOSITORY_DIRECTORY, "build", "preview");

const LOOPBACK_HOST = "127.0.0.1";

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

interface ServeOptions {
  apiUrl: string;
  directory?: string;
  /** 0 selects a free port. */
  port?: number;
}

/** Exports a production build of the browser preview. The build contains no API address. */
export function exportPreview(outputDirectory = PREVIEW_DIRECTORY): Promise<void> {
  return runExpoExport(EXPO_PROJECT_DIRECTORY, [
    "--platform",
    "web",
    "--output-dir",
    outputDirectory,
  ]);
}

/** Serves an exported preview on loopback, as a client of the API at `apiUrl`. */
export async function servePreview({
  apiUrl,
  directory = PREVIEW_DIRECTORY,
  port = 0,
}: ServeOptions): Promise<PreviewServer> {
  const template = await readFile(join(directory, "index.html"), "utf8");
  const apiUrlMeta = `<meta name="${API_URL_META_NAME}" content="${encodeURI(apiUrl)}" />`;
  const page = template.replace("</head>", `${apiUrlMeta}</head>`);

  const server = createServer((request, response) => {
    const [path] = (request.url ?? "/").split("?");
    if (extname(path) === "") {
      response.writeHead(200, { "content-type": "text/html; charset=utf-8" }).end(page);
    } else {
      void serveHandler(request, response, { public: directory });
    }
  });
  await once(server.listen(port, LOOPBACK_HOST), "listening");

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
