import { signInWithEmailAndPassword } from 'firebase/auth';
import { clients } from '../firebase/clients';

export async function signIn({ identifier, password }: { identifier: string; password: string }): Promise<void> {
  await signInWithEmailAndPassword(clients().auth, identifier, password);
}
