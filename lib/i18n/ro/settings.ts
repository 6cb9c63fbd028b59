import type { RomanianMessages } from '../message-types';

export const settings: RomanianMessages['settings'] = {
  title: 'Setări',
  notSet: 'Necompletat',
  newInventories: 'Inventarieri noi',
  newInventoriesNote:
    'Inventarierile existente își păstrează prețul, tipul, rotunjirea și tabelul.',
  defaultPrice: 'Preț implicit',
  defaultPriceNote: 'Lasă prețul necompletat ca să îl introduci la fiecare inventariere.',
  defaultFunctionalType: 'Tip funcțional implicit',
  rounding: 'Rotunjirea volumului',
  roundingSample:
    'Numărul de zecimale schimbă valoarea. Exemplu: {{species}}, {{diameters}}\u00a0cm, {{price}} {{multiplier}}.',
  measuring: 'Măsurare',
  diameterLimits: 'Limitele diametrelor',
  diameterLimitsSummary: 'De la {{min}} la {{max}}\u00a0cm, raport de cel mult {{ratio}}',
  diameterLimitsNote:
    'Un diametru în afara limitelor nu poate fi salvat. Un raport între D1 și D2 peste cel maxim dă un avertisment. Cioatele salvate nu se schimbă.',
  minDiameter: 'Diametru minim',
  maxDiameter: 'Diametru maxim',
  maxRatio: 'Raport maxim',
  units: 'Unități',
  unitsNote: 'Diametre în cm, volume în m³',
  reports: 'Rapoarte',
  inspectorName: 'Agent constatator',
  inspectorNameNote: 'Numele apare în rapoartele PDF.',
  language: 'Limbă',
  about: 'Despre',
  version: 'Versiune',
  privacy: 'Confidențialitate',
  privacyStatement:
    'Stumpage nu are cont și nu colectează nimic. Datele părăsesc telefonul doar în fișierele pe care le exporți sau în propria copie de siguranță iPhone. Căutarea actualizărilor descarcă un tabel și nu trimite nicio înregistrare.',
  mapData: 'Datele hărții',
  mapCredits: 'Natural Earth (domeniu public) și GeoNames (CC BY 4.0), simplificate.',
  errors: {
    minTooLow:
      'Minimul trebuie să fie de cel puțin {{limit}}\u00a0cm, de unde începe tabelul legal',
    minNotBelowMax: 'Minimul trebuie să fie mai mic decât maximul',
    maxTooHigh: 'Maximul poate fi de cel mult {{limit}}\u00a0cm',
    ratioTooLow: 'Raportul trebuie să fie cel puțin 1',
  },
};

export const coefficients: RomanianMessages['coefficients'] = {
  title: 'Tabel de coeficienți',
  listTitle: 'Tabele de coeficienți',
  listNote:
    'O inventariere își păstrează tabelul cu care a fost creată, așa că toate versiunile rămân în telefon.',
  versionAndDate: '{{version}} · în vigoare din {{date}}',
  inventoryCount_one: 'Folosit de {{count, number}} inventariere',
  inventoryCount_few: 'Folosit de {{count, number}} inventarieri',
  inventoryCount_other: 'Folosit de {{count, number}} de inventarieri',
  active: 'Folosit la inventarierile noi',
  activate: 'Folosește la inventarierile noi',
  tryTable: 'Încearcă acest tabel',
  practiceNote: 'Doar pentru exercițiu. Aici nu se salvează nimic.',
  enterPrice: 'Introdu un preț și ambele diametre ca să vezi fiecare pas.',
  formulaMethod:
    'Volumul în m³ = a × d² + b × d + c, unde d este diametrul mediu cu coajă, în cm. Un rezultat negativ se consideră 0.',
  classMethod:
    'Categoria diametrului mediu cu coajă dă volumul unitar și factorul k. O categorie include limita ei superioară.',
  diameterColumn: 'Diametru, cm',
  volumeColumn: 'Volum, m³',
  factorColumn: 'Factor k',
  barkFactor: 'Factor de coajă',
  functionalTypes: 'Tipuri funcționale',
  qualityClasses: 'Clase de calitate',
  checkForUpdate: 'Caută actualizări',
  update: {
    activated: 'Actualizat la {{version}}. Inventarierile noi vor folosi acest tabel.',
    storedInactive:
      'Tabelul {{version}} este mai vechi decât cel activ. A fost păstrat, dar nu activat.',
    alreadyStored: 'Ai deja ultima versiune.',
    versionConflict: 'Tabel refuzat: versiunea {{version}} există deja, cu alte valori.',
    notYetEffective: 'Tabelul {{version}} intră în vigoare abia la {{date}}. Caută din nou atunci.',
    invalid: 'Tabelul descărcat nu este valid. Tabelul tău rămâne neschimbat.',
    timedOut: 'Serverul nu a răspuns la timp. Încearcă unde ai semnal mai bun.',
    unreachable: 'Serverul nu poate fi contactat. Verifică conexiunea.',
    refused: 'Serverul a refuzat cererea. Încearcă mai târziu.',
    notConfigured:
      'Această versiune nu are o adresă de actualizare. Tabelele noi vin cu actualizarea aplicației.',
  },
};
