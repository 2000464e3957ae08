import getPort from 'get-port';

/** Chooses a free port once. Worker processes inherit it through `variableName`. */
async function reservePort(variableName: string): Promise<number> {
  process.env[variableName] ??= String(await getPort());
  return Number(process.env[variableName]);
}

export const PREVIEW_PORT = await reservePort('E2E_PREVIEW_PORT');

/** The API with the fake gateway. */
export const API_PORT = await reservePort('E2E_API_PORT');

/** The API with the real provider adapters, which call loopback providers. */
export const ADAPTER_API_PORT = await reservePort('E2E_ADAPTER_API_PORT');
