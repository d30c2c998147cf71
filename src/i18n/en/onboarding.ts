export const onboarding = {
  title: 'From paper to your notes in one scan',
  features: {
    privacy: { title: 'Nothing leaves this device', message: 'No account, no cloud, no tracking.' },
    search: { title: 'Every word can be found', message: 'A searchable PDF and a Markdown note.' },
    filing: { title: 'Filed your way', message: 'Your folders, link style and templates.' },
  },
  hint: 'Pick your vault, or any other folder.',
  denied: 'Scan Notes didn’t get access.',
};
