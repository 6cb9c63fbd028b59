import type { RomanianMessages } from '../message-types';

export const location: RomanianMessages['location'] = {
  title: 'Poziție',
  notCaptured: 'Nepreluată',
  capture: 'Preia poziția',
  capturing: 'Se caută…',
  setOnMap: 'Alege pe hartă',
  sourceMap: 'aleasă pe hartă',
  unknownAccuracy: 'precizie necunoscută',
  remove: 'Elimină poziția',
  liveFix: 'GPS acum: {{fix}}',
  poorAccuracy: 'Precizia este mai slabă de {{limit}} m. Preia din nou sau păstrează poziția.',
  failures: {
    denied: 'Accesul la locație este oprit. Deschide setările sau alege pe hartă.',
    servicesOff: 'Localizarea este oprită pe acest telefon. Pornește-o sau alege pe hartă.',
    noFix: 'Fără semnal GPS, încearcă din nou sau alege pe hartă',
  },
  pending: {
    title: 'Poziția încă se caută',
    message: 'Rămâi lângă cioată. Dacă aștepți, se salvează imediat ce poziția este găsită.',
    wait: 'Așteaptă poziția',
    waiting: 'Cioata se salvează imediat ce poziția este găsită.',
    saveWithout: 'Salvează fără poziție',
    saveWithPrevious: 'Salvează cu poziția anterioară',
  },
};

export const map: RomanianMessages['map'] = {
  label: 'Harta cioatelor',
  zoomIn: 'Mărește',
  zoomOut: 'Micșorează',
  fitAll: 'Arată toate cioatele',
  goToPosition: 'Mergi la poziția mea',
  cluster: 'Grup de {{stumps}}',
  coincidentTitle: '{{stumps}} în acest loc',
  notLocated: 'Fără coordonate ({{total, number}})',
  emptyTitle: 'Nimic pe hartă încă',
  emptyMessage: 'Preia poziția unei cioate sau alege-o pe hartă, iar marcajul ei apare aici.',
  unavailable: 'Hartă indisponibilă offline',
  builtInOutline: 'Cioatele apar pe conturul inclus în aplicație',
  localityDistance: 'la circa {{distance}} km {{direction}} de {{name}}',
  localityNearby: 'lângă {{name}}',
  directions: { N: 'N', NE: 'NE', E: 'E', SE: 'SE', S: 'S', SW: 'SV', W: 'V', NW: 'NV' },
  failures: {
    denied: 'Accesul la locație este oprit.',
    servicesOff: 'Localizarea este oprită pe acest telefon.',
    noFix: 'Fără semnal GPS. Încearcă din nou sub cer liber.',
  },
  picker: {
    zoomHint: 'Atinge harta ca să te apropii de cioată',
    tapHint: 'Atinge harta în locul unde este cioata',
    confirm: 'Folosește această poziție',
  },
};
