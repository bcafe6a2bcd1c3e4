import { lazyScreen } from '../lazyScreen.ts';

// The tab's screens share most of their code, so they load together.
const load = () => import('#features/forum/index.ts');

export const forumScreens = {
  ForumHome: {
    screen: lazyScreen(async () => (await load()).ForumHomeScreen),
    linking: '',
    options: { title: 'Forum' },
  },
  Board: {
    screen: lazyScreen(async () => (await load()).BoardScreen),
    linking: 'boards/:board',
    options: { title: 'Board' },
  },
  NewThread: {
    screen: lazyScreen(async () => (await load()).NewThreadScreen),
    linking: 'boards/:board/new',
    options: { title: 'New thread' },
  },
  Thread: {
    screen: lazyScreen(async () => (await load()).ThreadScreen),
    linking: 'threads/:threadId',
    options: { title: 'Thread' },
  },
  ForumSearch: {
    screen: lazyScreen(async () => (await load()).ForumSearchScreen),
    linking: 'search',
    options: { title: 'Search the forum' },
  },
  ForumTerms: {
    screen: lazyScreen(async () => (await load()).TermsScreen),
    linking: 'terms',
    options: { title: 'Terms and contact' },
  },
  Account: {
    screen: lazyScreen(async () => (await load()).AccountScreen),
    linking: 'account',
    options: { title: 'Account' },
  },
  Profile: {
    screen: lazyScreen(async () => (await load()).ProfileScreen),
    linking: 'account/profile',
    options: { title: 'Profile' },
  },
  Password: {
    screen: lazyScreen(async () => (await load()).PasswordScreen),
    linking: 'account/password',
    options: { title: 'Password' },
  },
  BlockedMembers: {
    screen: lazyScreen(async () => (await load()).BlockedScreen),
    linking: 'account/blocked',
    options: { title: 'Blocked members' },
  },
  DeleteAccount: {
    screen: lazyScreen(async () => (await load()).DeleteAccountScreen),
    linking: 'account/delete',
    options: { title: 'Delete account' },
  },
  Moderation: {
    screen: lazyScreen(async () => (await load()).ModerationScreen),
    linking: 'moderation',
    options: { title: 'Moderation' },
  },
  BannedMembers: {
    screen: lazyScreen(async () => (await load()).BannedScreen),
    linking: 'moderation/banned',
    options: { title: 'Banned members' },
  },
};
