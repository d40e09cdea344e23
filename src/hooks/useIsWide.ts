import { useWindowDimensions } from 'react-native';

/** Landscape phones and tablets, where the tabs become a rail. */
export const useIsWide = (): boolean => {
  const { width, height } = useWindowDimensions();
  return width > height || width >= 700;
};
