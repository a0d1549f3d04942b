import { useEffect, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission, useCodeScanner } from 'react-native-vision-camera';
import { codeInInvite } from '../../contract/invite';
import { radius, themed } from '../theme';
import { Button } from './Button';
import { Notice } from './Notice';

export interface ScannerProps {
  onScan: (value: string) => void;
}

/** The only file that knows the camera library. */
export function Scanner({ onScan }: ScannerProps): ReactElement {
  const styles = useStyles();
  const device = useCameraDevice('back');
  const { hasPermission, requestPermission } = useCameraPermission();
  const [refused, setRefused] = useState(false);
  const [failed, setFailed] = useState(false);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      // A poster can carry other codes beside ours.
      const values = codes.flatMap(code => code.value || []);
      if (values.length) onScan(values.find(codeInInvite) ?? values[0]);
    },
  });

  useEffect(() => {
    if (!hasPermission)
      requestPermission().then(
        granted => setRefused(!granted),
        () => setFailed(true),
      );
  }, [hasPermission, requestPermission]);

  if (refused && !hasPermission) {
    return (
      <Notice
        icon="scan"
        title="The camera is switched off for this app"
        text="Allow it in your phone’s settings, or type the code instead."
      >
        <Button compact kind="outline" label="Open settings" onPress={Linking.openSettings} />
      </Notice>
    );
  }
  if (failed || (hasPermission && !device)) {
    return <Notice icon="scan" title="The camera isn’t available" text="Type the code instead." />;
  }
  return (
    <View style={styles.viewfinder} role="img" aria-label="Camera. Point it at the QR code.">
      {hasPermission && device && (
        <Camera
          isActive
          device={device}
          codeScanner={codeScanner}
          onError={() => setFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  viewfinder: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius, backgroundColor: colors.scrim },
}));
