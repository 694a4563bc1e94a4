import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Binds and releases `port`, and returns it. For 0, the OS chooses a free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, if it is free. */
export async function getConfiguredPort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] || defaultPort;
  try {
    return await probePort(Number(port));
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'is already in use' : `is unusable (${String(code)})`;
    throw new Error(`Port ${port} ${reason}. Set ${variableName} to a free port.`, { cause });
  }
}
