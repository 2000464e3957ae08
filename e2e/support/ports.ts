import getPort from 'get-port';

/** Chooses a free port once. Worker processes inherit it through `variableName`. */
async function reservePort(variableName: string): Promise<number> {
  process.env[variableName] ??= String(await getPort());
  return Number(process.env[variableName]);
}

export const PREVIEW_PORT = await reservePort('E2E_PREVIEW_PORT');
export const API_PORT = await reservePort('E2E_API_PORT');
