import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ isReduced: false }));

function setIsReduced(isReduced: boolean): void {
  useMotionStore.setState({ isReduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.isReduced);
}
