import AsyncStorage from '@react-native-async-storage/async-storage';
import {useColorScheme} from 'react-native';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export type ThemeChoice = 'system' | 'light' | 'dark';

export const useThemeChoice = create<{
  choice: ThemeChoice;
  choose: (choice: ThemeChoice) => void;
}>()(
  persist(set => ({choice: 'system', choose: choice => set({choice})}), {
    name: 'palmistry.theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useIsDark() {
  const system = useColorScheme();
  const choice = useThemeChoice(state => state.choice);
  return (choice === 'system' ? system : choice) === 'dark';
}
