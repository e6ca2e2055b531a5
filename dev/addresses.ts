export const PROJECT_ID = 'demo-goldrung';
export const HOST = '127.0.0.1';

const offset = Number(process.env.DEV_PORT_OFFSET ?? 0);

export const PORTS = {
  app: 8080 + offset,
  auth: 9099 + offset,
  firestore: 8180 + offset,
  firestoreSocket: 9150 + offset,
  functions: 5001 + offset,
  hub: 4400 + offset,
  logging: 4500 + offset,
  eventarc: 9299 + offset,
  tasks: 9499 + offset,
  market: 6900 + offset,
  smtp: 2525 + offset,
  inbox: 8025 + offset,
  stores: 7100 + offset,
  social: 7200 + offset,
};

export function urlOf(server: keyof typeof PORTS): string {
  return `http://${HOST}:${PORTS[server]}`;
}

export const FUNCTIONS_URL = `${urlOf('functions')}/${PROJECT_ID}/us-central1`;
