import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare const process: { env: { EXPO_PUBLIC_API_PORT?: string } };

// A phone reaches this machine at the address that it loaded the app from.
const { hostname } =
  Platform.OS === 'web' ? location : new URL(`http://${Constants.expoConfig?.hostUri}`);

// Browser tests serve one build beside servers on ports of their own choosing.
const { GLOSA_PORTS } = globalThis as { GLOSA_PORTS?: { api: number; tools: number } };
const api = GLOSA_PORTS?.api ?? Number(process.env.EXPO_PUBLIC_API_PORT);

export const API_URL = `http://${hostname}:${api}`;

/** The mail inbox and the dev store. */
export const TOOLS_URL = `http://${hostname}:${GLOSA_PORTS?.tools ?? api + 1}`;
