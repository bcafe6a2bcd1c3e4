import { lazyScreen } from '../lazyScreen.ts';

export const transferScreens = {
  ImportCards: {
    screen: lazyScreen(
      async () => (await import('#features/study/transfer/ImportScreen.tsx')).ImportScreen,
    ),
    linking: 'import',
    options: { title: 'Import cards' },
  },
  Backup: {
    screen: lazyScreen(
      async () => (await import('#features/study/transfer/BackupScreen.tsx')).BackupScreen,
    ),
    linking: 'backup',
    options: { title: 'Backup and restore' },
  },
};
