import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './app/App';
import { MissingSettings } from './app/MissingSettings';
import { createCrashReporter } from './services/crashlytics';
import type { AppAdapters } from './types/adapters';

// Expo fills in each `process.env.EXPO_PUBLIC_…` at build time, so each is spelled out.
const required = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
  EXPO_PUBLIC_WEB_ORIGIN: process.env.EXPO_PUBLIC_WEB_ORIGIN ?? '',
};
const missing = Object.entries(required).flatMap(([name, value]) => (value ? [] : name));

const adapters: AppAdapters = {
  settings: {
    firebase: {
      apiKey: required.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: required.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: required.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    webOrigin: required.EXPO_PUBLIC_WEB_ORIGIN,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
    supportUrl: process.env.EXPO_PUBLIC_SUPPORT_URL,
  },
  clock: Date,
  crashes: createCrashReporter(),
};

registerRootComponent(() =>
  missing.length > 0 ? createElement(MissingSettings, { names: missing }) : createElement(App, { adapters }),
);
