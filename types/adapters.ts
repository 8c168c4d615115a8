import type { Instant } from './basics';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  emulators?: { host: string; auth: number; firestore: number; functions: number };
}

export interface AppSettings {
  firebase: FirebaseSettings;
  /** Where the web app is served; join links start with it. */
  webOrigin: string;
  termsUrl?: string;
  privacyUrl?: string;
  supportUrl?: string;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The app path that a tap opens. */
  link: string;
  threadId?: string;
  messageId?: string;
}

export interface PushGateway {
  /** Resolves to this device's push token. */
  register(): Promise<string>;
  onReceive(listener: (message: PushMessage) => void): () => void;
  onOpen(listener: (message: PushMessage) => void): () => void;
}

export interface MediaStore {
  /** Resolves to the stored file's URL. */
  put(file: { uri: string; mimeType: string }): Promise<string>;
  remove(url: string): Promise<void>;
}

export interface CrashReporter {
  record(error: Error): void;
}

/** What an entry point hands to the app. */
export interface AppAdapters {
  settings: AppSettings;
  clock: { now(): Instant };
  push?: PushGateway;
  media?: MediaStore;
  crashes?: CrashReporter;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailSender {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  send(phone: string, text: string): Promise<void>;
}

export interface PushSender {
  send(token: string, message: PushMessage): Promise<void>;
}

export interface ServerSettings {
  webOrigin: string;
  /** The address under which the HTTPS functions answer, with no trailing slash. */
  functionsOrigin: string;
  /** Firebase Authentication's REST API, up to and without `/v1`. */
  authApiOrigin: string;
  authApiKey: string;
  moderatorEmail: string;
}

/** What an entry point hands to the functions. */
export interface ServerAdapters {
  settings: ServerSettings;
  clock: { now(): Promise<Instant> };
  mail: MailSender;
  sms?: SmsSender;
  push?: PushSender;
}
