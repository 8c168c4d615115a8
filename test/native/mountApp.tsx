import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import { onAuthStateChanged } from 'firebase/auth';
import { Linking } from 'react-native';
import '../../app/AccountGate';
import { App } from '../../app/App';
import { sessionStore } from '../../services/session';

const SETTINGS = { firebase: {}, webOrigin: 'https://canasto.example' };

/** Launches the whole app from a link, as a user of the sample academy or signed out. */
export async function mountApp(userId, path = '/', adapters = {}) {
  await AsyncStorage.clear();
  sessionStore.setState({ userId: undefined });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`canasto:/${path}`);
  onAuthStateChanged.mockImplementation((_, listener) => {
    listener(userId && { uid: userId });
    return () => {};
  });
  return render(
    <App adapters={{ settings: SETTINGS, clock: Date, crashes: { record: console.error }, ...adapters }} />,
  );
}
