import type { RomanianMessages } from '../message-types';

export const exporting: RomanianMessages['exporting'] = {
  title: 'Exportă',
  format: 'Format',
  formatDescriptions: {
    pdf: 'Un raport A4 de semnat, cu modul de calcul al fiecărei cifre.',
    csv: 'Un rând pentru fiecare cioată, pentru foi de calcul sau GIS.',
  },
  includePhotos: 'Include fotografiile ({{total, number}})',
  includeCoordinates: 'Include coordonatele',
  action: 'Exportă {{formatName}}',
  withoutPhotos: 'Exportă fără fotografii',
  preparing: 'Se pregătește fișierul…',
  cancelling: 'Se anulează…',
  noStumps: 'Adaugă cel puțin o cioată',
  tooManyPhotos:
    'Un raport poate avea cel mult {{max, number}} de fotografii. Această inventariere are {{total, number}}.',
  diskFull: 'Spațiu insuficient pentru export. Eliberează spațiu și încearcă din nou.',
  failed: 'Exportul nu a reușit. Datele nu s-au schimbat; încearcă din nou.',
};

export const report: RomanianMessages['report'] = {
  title: 'Inventariere de cioate · fișă de calcul',
  inspector: 'Agent constatator',
  generatedAt: 'Generat',
  signature: 'Semnătura',
  pageNumber: 'pagina {{page}} din {{total}}',
  continued: 'continuare',
  bark: 'Coajă',
  overBark: 'cu',
  underBark: 'fără',
  quality: 'Calitate',
  legalDamageTotal: 'Total prejudiciu forestier, fără TVA',
  coordinates: 'Coordonate, WGS 84',
  latitude: 'Latitudine',
  longitude: 'Longitudine',
  accuracy: 'Precizie',
  notLocated: 'fără coordonate',
  stumpNotes: 'Observații despre cioate',
  method: 'Mod de calcul',
  rounding: 'Rotunjire',
  rules: {
    average:
      '(D1 + D2) ÷ 2. La o cioată măsurată fără coajă, diametrul mediu înmulțit cu factorul de coajă dă diametrul cu coajă.',
    value:
      'Volum rotunjit × preț × multiplicatorul tipului funcțional × multiplicatorul de calitate. Dacă lipsește clasa de calitate, multiplicatorul ei se consideră 1.',
    rounding_one:
      'Fiecare volum se rotunjește la {{count}} zecimală, iar fiecare sumă la 2. Jumătatea se rotunjește în sus. Totalurile sunt sumele rândurilor rotunjite.',
    rounding_few:
      'Fiecare volum se rotunjește la {{count}} zecimale, iar fiecare sumă la 2. Jumătatea se rotunjește în sus. Totalurile sunt sumele rândurilor rotunjite.',
    rounding_other:
      'Fiecare volum se rotunjește la {{count}} de zecimale, iar fiecare sumă la 2. Jumătatea se rotunjește în sus. Totalurile sunt sumele rândurilor rotunjite.',
    legalDamage:
      'Pagubă = k × preț. Valoarea funcțiilor nerealizate = pagubă × (multiplicatorul tipului funcțional − 1). Fiecare se rotunjește pentru fiecare cioată, iar prejudiciul forestier este suma lor.',
  },
  coefficientsUsed: 'Coeficienți folosiți',
  multipliersUsed: 'Multiplicatori folosiți',
  correction: 'Corecție',
  appliesTo: 'Se aplică pentru',
  multiplier: 'Multiplicator',
  workedExample: 'Cioata {{number}}, pas cu pas',
  photoAppendix: 'Anexă foto',
};
