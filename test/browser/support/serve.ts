import { serveExport } from "../../../scripts/serve.cjs";

export default async () => {
  const server = await serveExport();
  process.env.APP_URL = server.url;
  return server.close;
};
