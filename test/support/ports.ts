import { LOOPBACK, shiftedPorts } from '../../dev/addresses';

/** Away from the ports of `npm run dev`, so that both can run. */
export const shift = Number(process.env.CANASTO_PORT_SHIFT ?? 10_000);
export const ports = shiftedPorts(shift);
export const appOrigin = `http://${LOOPBACK}:${ports.app}`;
