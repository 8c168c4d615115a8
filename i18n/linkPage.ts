import { phrases } from './translate';

export const linkPageWords = phrases({
  goneTitle: { en: 'This link no longer works', es: 'Este enlace ya no funciona', pt: 'Este link já não funciona' },
  goneBody: {
    en: 'It has expired, or what it was about has gone. Nothing was changed.',
    es: 'Ha caducado o aquello a lo que se refería ya no existe. No se ha cambiado nada.',
    pt: 'Expirou, ou aquilo a que se referia já não existe. Nada foi alterado.',
  },
});
