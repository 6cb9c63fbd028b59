import type { RomanianMessages } from '../message-types';

export const photo: RomanianMessages['photo'] = {
  title: 'Fotografii',
  take: 'Fotografiază',
  countOfTotal: '{{current, number}} din {{total, number}}',
  formPhoto: 'Fotografia {{photoNumber}}',
  stumpPhoto: 'Cioata {{number}}, fotografia {{photoNumber}}',
  limit: 'O cioată poate avea cel mult {{max}} fotografii. Șterge una ca să faci alta.',
  diskFull: 'Spațiu insuficient pentru salvarea fotografiei',
  saveFailed: 'Fotografia nu s-a putut salva. Încearcă din nou.',
  missing: 'Fișierul fotografiei lipsește',
  emptyTitle: 'Nicio fotografie încă',
  emptyMessage: 'Apasă Fotografiază în formularul unei cioate. Fotografiile apar aici, pe cioate.',
  caption: 'Descriere',
  goToStump: 'Mergi la cioată',
  previous: 'Fotografia anterioară',
  next: 'Fotografia următoare',
  deletion: {
    action: 'Șterge fotografia',
    title: 'Ștergi această fotografie?',
    immediate: 'Fișierul ei va fi șters de pe acest telefon. Ștergerea este definitivă.',
    inForm: 'Va fi eliminată de la această cioată.',
  },
  camera: {
    shutter: 'Declanșator',
    flash: 'Bliț',
    denied: 'Accesul la cameră este oprit. Deschide setările ca să îl permiți.',
    failed: 'Camera nu a putut porni. Închide alte aplicații care o folosesc și încearcă din nou.',
  },
};
