import { useWindowDimensions } from 'react-native';

const LARGE_FROM = 1.25;

/** Whether the system's text is so large that what stands side by side has to stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FROM;
}
