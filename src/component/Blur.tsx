import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColors, useScheme } from '../theme';

/** Blurs what lies under it in its parent. */
export function Blur(): ReactElement {
  return (
    <BlurView
      style={StyleSheet.absoluteFill}
      blurType={useScheme()}
      blurAmount={5}
      overlayColor="transparent"
      reducedTransparencyFallbackColor={useColors().paper}
    />
  );
}
