import type { RomanianMessages } from '../message-types';

export const common: RomanianMessages['common'] = {
  appName: 'Stumpage',
  back: 'Înapoi',
  cancel: 'Anulează',
  close: 'Închide',
  delete: 'Șterge',
  discard: 'Renunță',
  done: 'Gata',
  edit: 'Editează',
  loading: 'Se încarcă',
  next: 'Următorul',
  none: 'Fără',
  notes: 'Observații',
  retry: 'Reîncearcă',
  save: 'Salvează',
  openSystemSettings: 'Deschide setările',
  stumps: 'Cioate',
  total: 'Total',
  value: 'Valoare',
  volume: 'Volum',
  stumpTitle: 'Cioata {{number}}',
  stumpCount_one: '{{count, number}} cioată',
  stumpCount_few: '{{count, number}} cioate',
  stumpCount_other: '{{count, number}} de cioate',
  photoCount_one: '{{count, number}} fotografie',
  photoCount_few: '{{count, number}} fotografii',
  photoCount_other: '{{count, number}} de fotografii',
  discardChanges: {
    title: 'Renunți la modificări?',
    message: 'Datele introduse aici nu au fost salvate.',
    keepEditing: 'Continuă editarea',
  },
};

export const errors: RomanianMessages['errors'] = {
  saveFailed: 'Salvarea nu a reușit. Nu s-a pierdut nimic; încearcă din nou.',
  diskFull:
    'Spațiu insuficient pentru salvare. Eliberează spațiu și încearcă din nou; nu s-a pierdut nimic.',
  actionFailedTitle: 'Nu s-a modificat nimic',
  actionFailed: 'Operațiunea nu a reușit. Încearcă din nou.',
  loadFailedTitle: 'Datele nu s-au încărcat',
  loadFailed: 'Înregistrările tale sunt neschimbate. Încearcă din nou.',
  databaseFailedTitle: 'Înregistrările nu s-au putut deschide',
  databaseFailed: 'Nu s-a șters nimic. Verifică spațiul liber din telefon, apoi încearcă din nou.',
  databaseNewer:
    'Au fost salvate de o versiune mai nouă a aplicației. Actualizează Stumpage ca să le deschizi. Nu s-a șters nimic.',
  renderFailedTitle: 'A apărut o eroare',
  renderFailed: 'Datele salvate sunt în siguranță. Reîncearcă pentru a reveni la inventarieri.',
};

export const validation: RomanianMessages['validation'] = {
  empty: 'Introdu un număr',
  notANumber: 'Folosește doar cifre, cu virgulă sau punct pentru zecimale',
  multipleSeparators: 'Folosește un singur separator zecimal și niciunul pentru mii',
  tooManyDecimals: 'Folosește cel mult 2 zecimale și niciun separator pentru mii',
  tooLong: 'Folosește cel mult {{max, number}} de caractere; acum sunt {{length, number}}',
  nameRequired: 'Introdu o denumire',
  priceRequired: 'Introdu prețul pe m³',
  priceTooHigh: 'Prețul poate fi de cel mult {{max, number}}',
  currency: 'Folosește un cod de monedă din trei litere, de exemplu RON sau EUR',
};
