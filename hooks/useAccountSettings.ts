import isEqual from 'react-fast-compare';
import { object } from 'yup';
import { useStore } from 'zustand';
import { useMe } from '../context/account';
import { askFirst, toast } from '../context/feedback';
import { useLeave } from '../context/pane';
import { leavingWords, passwordWords } from '../i18n/accountSettings';
import { common } from '../i18n/common';
import {
  changeAccount,
  changePassword,
  deleteOwnAccount,
  downloadOwnData,
  requestNewEmail,
} from '../services/ownAccount';
import { preferencesStore, savePreferences, type Preferences } from '../services/preferences';
import { discardPhoto, pickPhoto } from '../services/profilePhoto';
import { endPushRegistration } from '../services/pushRegistration';
import { endSession } from '../services/session';
import { ownProfileSchema, ownSettingsSchema, type Account } from '../types/accounts';
import type { MediaStore } from '../types/adapters';
import type { Phrase } from '../types/basics';
import { credential } from '../types/signUp';
import { useAction, type Action } from './useAction';
import { useForm, type Form } from './useForm';
import { useWaitingMarkCount } from './useOnline';
import { useT } from './useT';

/** Says that a screen's work is done, and leaves it. */
function useFinish(news: Phrase): () => void {
  const t = useT();
  const leave = useLeave();
  return () => {
    toast(t(news));
    leave();
  };
}

/** It stays on its screen after saving, where a new number can then be confirmed. */
export function useOwnProfileForm(): Form<Pick<Account, 'name' | 'phone' | 'side'>> {
  const t = useT();
  const { name, phone, side } = useMe();
  return useForm({
    initialValues: { name, phone, side },
    schema: ownProfileSchema,
    onSubmit: (values) => changeAccount(values),
    onSaved: () => toast(t(common.saved)),
  });
}

export function useOwnPhoto(media: MediaStore): { pick: Action; remove: Action } {
  const { photoUrl: previous } = useMe();
  const replaceWith = (photoUrl: string | null): Promise<void> =>
    changeAccount({ photoUrl }).then(() => discardPhoto(previous));
  const pick = useAction(async () => {
    const photoUrl = await pickPhoto(media);
    if (photoUrl) await replaceWith(photoUrl);
  });
  return { pick, remove: useAction(() => replaceWith(null)) };
}

type SettingsValues = Preferences & Pick<Account, 'zone' | 'notifyEmail' | 'notifyPush'>;

export function useOwnSettingsForm(): Form<SettingsValues> {
  const { language, zone, notifyEmail, notifyPush } = useMe();
  const appearance = useStore(preferencesStore, (preferences) => preferences.appearance);
  return useForm({
    initialValues: { language, zone, notifyEmail, notifyPush, appearance },
    schema: ownSettingsSchema,
    async onSubmit({ appearance: chosen, ...settings }) {
      // The theme is the device's, so a coach can change it on a court with no signal.
      savePreferences({ appearance: chosen });
      if (!isEqual(settings, { language, zone, notifyEmail, notifyPush })) await changeAccount(settings);
      // The device follows the account's language a moment later, which may be after "Saved" is worded.
      savePreferences({ language: settings.language });
    },
    onSaved: useFinish(common.saved),
  });
}

const passwordSchema = object({ password: credential.password() });
const passwordChangeSchema = passwordSchema.shape({ newPassword: credential.newPassword() });

export const usePasswordForm = (): Form<{ password: string; newPassword: string }> =>
  useForm({
    initialValues: { password: '', newPassword: '' },
    schema: passwordChangeSchema,
    onSubmit: ({ password, newPassword }) => changePassword(password, newPassword),
    onSaved: useFinish(passwordWords.changed),
  });

const emailChangeSchema = passwordSchema.shape({ email: credential.email() });

export const useNewEmailForm = (onSent: (email: string) => void): Form<{ password: string; email: string }> =>
  useForm({
    initialValues: { password: '', email: '' },
    schema: emailChangeSchema,
    onSubmit: ({ password, email }) => requestNewEmail(password, email).then(() => email),
    onSaved: onSent,
  });

export type Leaving = 'download' | 'delete';

/** Downloads or deletes all of an account, once its password has been given again. */
export function useLeavingForm(leaving: Leaving, onSaved: () => void): Form<{ password: string }> {
  const t = useT();
  const me = useMe();
  return useForm({
    initialValues: { password: '' },
    schema: passwordSchema,
    onSubmit: ({ password }) =>
      leaving === 'download'
        ? downloadOwnData(password)
        : deleteOwnAccount(me, password).then(() => toast(t(leavingWords.deleted))),
    onSaved,
  });
}

export function useSignOut(): Action {
  const t = useT();
  const count = useWaitingMarkCount();
  return useAction(async () => {
    const warning = {
      title: t(leavingWords.unsentTitle, { count }),
      body: t(leavingWords.unsentBody),
      action: t(leavingWords.signOutAnyway),
    };
    if (count > 0 && !(await askFirst(warning))) return;
    await endPushRegistration();
    await endSession();
  });
}
