import { useWindowDimensions } from 'react-native';

interface ScreenSize {
  isNarrow: boolean;
  isShort: boolean;
  /** Side-by-side layouts stack when this is true. */
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width < 375, isShort: height < 700, hasLargeText: width / fontScale < 300 };
}
