import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { BASE_PORTS, DEV_PROJECT, shiftedPorts } from '../addresses';

const servedFrom = Platform.OS === 'web' ? window.location.host : (Constants.expoConfig?.hostUri ?? '');
const [hostname = '', port] = servedFrom.split(':');

/** The emulators are on the host that served the app, with their ports shifted as its own is. */
export const host = hostname;
export const ports = shiftedPorts(Number(port) - BASE_PORTS.app);

export type RestFields = Record<string, { stringValue?: string; integerValue?: string } | undefined>;

/** Lists a dev-only collection through the emulator's REST API, as its owner: the app's rules deny them all. */
export async function listDevRecords(path: string): Promise<RestFields[]> {
  const response = await fetch(
    `http://${host}:${ports.firestore}/v1/projects/${DEV_PROJECT}/databases/(default)/documents/${path}?pageSize=300`,
    {
      headers: { Authorization: 'Bearer owner' },
    },
  );
  const { documents = [] } = (await response.json()) as { documents?: { fields: RestFields }[] };
  return documents.map(({ fields }) => fields);
}
