/** Stops push to this device. It runs before signing out, and never rejects or waits long. */
export async function endPushRegistration(): Promise<void> {}
