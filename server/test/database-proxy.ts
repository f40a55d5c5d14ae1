import assert from "node:assert";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

const DEFAULT_POSTGRES_PORT = 5432;

type ProxyMode = "forward" | "reset" | "stall";

export interface DatabaseProxy {
  databaseUrl: string;
  setMode: (mode: ProxyMode) => void;
  close: () => void;
}

/** A loopback TCP proxy that simulates an outage without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const clients = new Set<Socket>();
  let mode: ProxyMode = "forward";

  function applyMode(client: Socket): void {
    if (mode === "reset") {
      client.destroy();
    } else if (mode === "stall") {
      client.unpipe().resume();
    }
  }

  function setMode(nextMode: ProxyMode): void {
    mode = nextMode;
    clients.forEach(applyMode);
  }

  const server = createServer((client) => {
    const upstream = connect(Number(port || DEFAULT_POSTGRES_PORT), hostname);
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
    applyMode(client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = server.address();
  assert(address && typeof address === "object");
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${address.port}`;

  return {
    databaseUrl: proxyUrl.href,
    setMode,
    close: () => {
      setMode("reset");
      server.close();
    },
  };
}
