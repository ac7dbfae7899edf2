export const settings = {
  title: 'Settings',
  hosts: 'Hosts',
  readOnly: 'Read-only',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  data: 'Your data',
  dataDetail: 'Pullfinch has no account and collects nothing. All that it keeps is on this phone.',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllDetail:
    'Every host, token, setting, cached pull request and unsent draft is removed from this phone. Nothing changes on your servers.',
};
