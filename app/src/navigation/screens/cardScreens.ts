import { StudyMenuScreen } from '#features/study/menu/StudyMenuScreen.tsx';

export const cardScreens = {
  StudyMenu: { screen: StudyMenuScreen, linking: '', options: { title: 'Study' } },
};
