import type { RomanianMessages } from '../message-types';

export const stump: RomanianMessages['stump'] = {
  newTitle: 'Cioată nouă',
  editTitle: 'Editează cioata',
  number: 'Numărul cioatei',
  numberShort: 'Nr.',
  speciesGroup: 'Grupă de specii',
  overBark: 'Măsurat cu coajă',
  qualityClass: 'Clasă de calitate',
  average: 'Medie',
  diameterSummary: '{{diameters}} · med.\u00a0{{average}}\u00a0cm',
  saveAndNext: 'Salvează și continuă',
  saved: 'Cioata {{number}} a fost salvată',
  savedWithoutLocation: 'Cioata {{number}} a fost salvată fără poziție',
  ratioWarning: 'Verifică măsurarea perpendiculară',
  errors: {
    diameterRange: '{{name}} trebuie să fie un număr între {{min}} și {{max}}\u00a0cm',
    diameterDecimals:
      '{{name}} trebuie să fie între {{min}} și {{max}}\u00a0cm, cu cel mult 2 zecimale',
    numberRange: 'Numărul cioatei trebuie să fie un întreg de la 1 la {{max, number}}',
    duplicateNumber: 'Cioata {{number}} există deja în această inventariere',
    inventoryFullTitle: 'Inventarierea este plină',
    inventoryFull:
      'O inventariere are cel mult {{max, number}} de cioate. Creează alta pentru restul.',
  },
  deletion: {
    action: 'Șterge cioata',
    title: 'Ștergi cioata {{number}}?',
    message: 'Se vor șterge măsurătorile și {{photos}}. Ștergerea este definitivă.',
    done: 'Cioata {{number}} a fost ștearsă',
  },
  draft: {
    title: 'Cioata {{number}} nesalvată',
    message: 'Termin-o sau renunță la ea înainte să deschizi altă cioată din această inventariere.',
    resume: 'Reia',
    discardTitle: 'Renunți la cioata {{number}} nesalvată?',
    discardMessage: 'Măsurătorile nesalvate și fotografiile noi vor fi șterse.',
  },
};
