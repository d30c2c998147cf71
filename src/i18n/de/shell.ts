import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  tabs: { index: 'Start', folders: 'Ordner', search: 'Suche', settings: 'Einstellungen' },
  newScan: 'Neuer Scan',
  returnHome: 'Zurück zum Start',
  failure: {
    title: 'Etwas ist schiefgegangen',
    message: 'Nichts ging verloren. Deine Scans und Notizen sind noch da.',
  },
  notFound: {
    title: 'Hier ist nichts',
    message: 'Vielleicht wurde es schon abgelegt oder verworfen.',
  },
};
