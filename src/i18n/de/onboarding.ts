import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Vom Papier direkt in deine Notizen',
  features: {
    privacy: {
      title: 'Nichts verlässt dieses Gerät',
      message: 'Kein Konto, keine Cloud, kein Tracking.',
    },
    search: { title: 'Jedes Wort ist auffindbar', message: 'Im PDF und in der Markdown-Notiz.' },
    filing: { title: 'Abgelegt, wie du es willst', message: 'Deine Ordner, Links und Vorlagen.' },
  },
  hint: 'Wähle deinen Vault oder einen anderen Ordner.',
  denied: 'Scan Notes hat keinen Zugriff.',
};
