import { FUNCTIONS_REGION } from '../types/endpoints';

export const DEV_PROJECT = 'demo-canasto';
export const DEV_API_KEY = 'demo-key';
export const LOOPBACK = '127.0.0.1';

export const BASE_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  inbox: 1080,
  smtp: 1025,
  firestoreSocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof BASE_PORTS;

export const shiftedPorts = (shift: number): Ports =>
  Object.fromEntries(Object.entries(BASE_PORTS).map(([name, port]) => [name, port + shift])) as Ports;

export const functionsOrigin = (host: string, ports: Ports): string =>
  `http://${host}:${ports.functions}/${DEV_PROJECT}/${FUNCTIONS_REGION}`;

export const authApiOrigin = (ports: Ports): string =>
  `http://${LOOPBACK}:${ports.auth}/identitytoolkit.googleapis.com`;

/** Holds `{ offset }`, the milliseconds by which the dev clock is ahead. Each function runs in a process of its own. */
export const CLOCK_PATH = 'dev/clock';
