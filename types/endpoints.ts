/** Keep it beside the Firestore database. */
export const FUNCTIONS_REGION = 'europe-west1';

/** These callables are Cloud Functions of their own, so that a flood of guesses cannot starve the rest. */
export const STANDALONE_CALLS = ['requestCode', 'verifyCode'];

/** Every other callable is a path of one function, so one warm instance serves them all. */
export const endpointOf = (name: string): string => (STANDALONE_CALLS.includes(name) ? name : `api/${name}`);
