import { spawn } from "node:child_process";
import { once } from "node:events";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM, waits for the exit and returns everything that the server logged. */
  stop: () => Promise<string>;
}

/** Runs the server as a child process on an ephemeral loopback port. */
export function startServerProcess(
  nodeArguments: string[],
  variables: NodeJS.ProcessEnv
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...variables, HOST: "127.0.0.1", PORT: "0", NO_COLOR: "1" },
  });
  const closed = once(child, "close");
  let output = "";

  async function stop(): Promise<string> {
    child.kill();
    await closed;
    return output;
  }

  return new Promise((resolve, reject) => {
    function appendOutput(chunk: Buffer): void {
      output += chunk.toString();
      const url = /Listening on (\S+)\s/.exec(output)?.[1];
      if (url && child.pid) {
        resolve({ url, pid: child.pid, stop });
      }
    }
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    child.on("close", (code) => reject(new Error(`Server exited with code ${code}: ${output}`)));
  });
}
