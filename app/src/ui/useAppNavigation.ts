import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** `navigation/Tabs.tsx` adds `routes` to this, from the navigators themselves. */
export interface RouteRegistry {
  readonly registered?: true;
}

type Routes = RouteRegistry extends { routes: infer List }
  ? { [Name in keyof List]: List[Name] }
  : never;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
