const { readFile } = require("node:fs/promises");
const { createServer } = require("node:http");
const path = require("node:path");

const EXPORT = path.resolve(__dirname, "../dev/dist");
const TYPES = {
  ".html": "text/html",
  ".js": "text/javascript",
  ".css": "text/css",
  ".wasm": "application/wasm",
};

/**
 * Serves the exported dev entry on a free port of this computer.
 * @returns {Promise<{ url: string, close: () => void }>}
 */
const serveExport = async () => {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, "http://localhost");
    const file = path.join(
      EXPORT,
      path.normalize(pathname === "/" ? "/index.html" : decodeURIComponent(pathname)),
    );
    readFile(file).then(
      (body) =>
        response
          .writeHead(200, { "content-type": TYPES[path.extname(file)] ?? "application/octet-stream" })
          .end(body),
      () => response.writeHead(404).end(),
    );
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => void server.close().closeAllConnections(),
  };
};

module.exports = { serveExport };
