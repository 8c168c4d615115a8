import { fireEvent, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Share } from 'react-native';
import { call } from '../../services/call';
import { mountApp } from './mountApp';
import { academy } from './sampleStore';

jest.mock('expo-camera', () => ({ ...jest.requireActual('expo-camera'), useCameraPermissions: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const shown = (words) => screen.findByText(words, { exact: false }, { timeout: 10_000 });
const tap = async (label) => fireEvent.press(await screen.findByLabelText(label, {}, { timeout: 10_000 }));

describe('roster', () => {
  test('a coach shows their QR code and shares its link', async () => {
    academy.add('joinLinks', { id: 'K7MPQ2XD', coachId: 'carla', clubId: null, playerId: null, expiresAt: 4e12 });
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await mountApp('carla', '/players');
    await tap('Add players');
    await shown('K7MP-Q2XD');
    await tap('Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('https://canasto.example/join/K7MPQ2XD') });
  });

  test("the camera passes over a stranger's QR code, and opens an invitation", async () => {
    useCameraPermissions.mockReturnValue([null, async () => ({ granted: true })]);
    await mountApp('ana', '/join');
    await tap('Scan a QR code');
    await shown('Point the camera');
    const scan = (data) => fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { data });
    scan('https://example.com/menu');
    await shown('not a Canasto invitation');

    call.mockResolvedValueOnce({ kind: 'coach', coachName: 'Rita Pinto', username: 'rita', photoUrl: null });
    scan('https://canasto.example/join/K7MPQ2XD');
    await shown('Join Rita Pinto');
    expect(call).toHaveBeenCalledWith('readJoinLink', { token: 'K7MPQ2XD' });
  });

  test('a picked file that is too large is refused before it is read', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'film.mov', uri: 'file:///film.mov', size: 1e9 }] });
    await mountApp('carla', '/import');
    await tap('Choose a file');
    expect(await shown('larger than 5 MB')).toBeOnTheScreen();
  });
});
