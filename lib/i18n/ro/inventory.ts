import type { RomanianMessages } from '../message-types';

export const inventory: RomanianMessages['inventory'] = {
  listTitle: 'Inventarieri',
  emptyTitle: 'Nicio inventariere încă',
  emptyMessage:
    'Deschide una pentru o parcelă, măsoară fiecare cioată și află pe loc volumul și valoarea.',
  create: 'Creează inventariere',
  form: {
    newTitle: 'Inventariere nouă',
    editTitle: 'Editează inventarierea',
    name: 'Denumire',
    locationLabel: 'Locație',
    parcelCode: 'Parcelă sau u.a.',
    date: 'Data',
    price: 'Preț pe m³',
    currency: 'Monedă',
    functionalType: 'Tip funcțional',
    rounding: 'Zecimale la volum',
    frozenTable: 'Inventarierea își păstrează tabelul de coeficienți: {{table}}.',
  },
  recalculation: {
    title: 'Recalculezi {{stumps}}?',
    message:
      'Toate cioatele din această inventariere primesc valori noi. Celelalte inventarieri nu se schimbă.',
    currencyNotConverted: 'Sumele nu se convertesc dintr-o monedă în alta.',
    before: 'Total înainte',
    after: 'Total după',
    confirm: 'Recalculează',
  },
  deletion: {
    action: 'Șterge inventarierea',
    swipeAction: 'Șterge {{name}}',
    title: 'Ștergi „{{name}}”?',
    message: 'Se vor șterge {{stumps}} și {{photos}}. Ștergerea este definitivă.',
  },
  tabs: { list: 'Listă', map: 'Hartă', gallery: 'Galerie' },
  addStump: 'Adaugă cioată',
  noStumpsTitle: 'Nicio cioată încă',
  noStumpsMessage: 'Măsoară două diametre perpendiculare, apoi adaugă cioata.',
  speciesTotals: 'Totaluri pe grupe de specii',
};
