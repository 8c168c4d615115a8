/** Where the dev functions record what they push to a device. Its ids sort newest first. */
export const pushLogPath = (token: string): string => `devPushes/${token}/sent`;

/** The storage key of the push whose tap launched the app. Like a phone, the stand-in reports it at every launch. */
export const LAUNCH_PUSH_KEY = 'canasto-dev/launchPush';
