export const SIGNED_OUT_PATHS = {
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  ForgotPassword: 'forgot-password',
  ForgotUsername: 'forgot-username',
};

/** Whether a path asks for more than the usual first screen. */
export const leadsSomewhere = (path: string): boolean =>
  !['', ...Object.values(SIGNED_OUT_PATHS)].includes(path.replace(/^\/|\?.*/g, ''));

/** The path and query of a web address, a `canasto://` link, or Expo Go's `exp://host/--/` form of one. */
export const appPathOf = (url: string): string => `/${url.replace(/^(canasto:\/+|\w+:\/\/[^/]*\/?(--\/)?)/i, '')}`;

export const classPath = (sessionId: string): string => `/classes/${sessionId}`;
export const playerPath = (playerId: string): string => `/players/${playerId}`;
export const joinPath = (token: string): string => `/join/${token}`;
