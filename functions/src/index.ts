import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { FUNCTIONS_REGION } from '../../types/endpoints';
import { createSmtpSender } from './core/smtp';
import { createFunctions } from './createFunctions';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const webOrigin = defineString('WEB_ORIGIN');
const authApiKey = defineString('AUTH_API_KEY');
const moderatorEmail = defineString('MODERATOR_EMAIL');

module.exports = createFunctions({
  secrets: [smtpUrl.name],
  adapters: () => ({
    settings: {
      webOrigin: webOrigin.value(),
      functionsOrigin: `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
      authApiOrigin: 'https://identitytoolkit.googleapis.com',
      authApiKey: authApiKey.value(),
      moderatorEmail: moderatorEmail.value(),
    },
    clock: { now: async () => Date.now() },
    mail: createSmtpSender(smtpUrl.value(), mailFrom.value()),
  }),
});
