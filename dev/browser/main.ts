import { AppRegistry, Linking, Share } from 'react-native';
import { name } from '../../app.json';
import '../../index.js';

// A desktop browser has neither a share sheet nor a page of app settings.
Share.share = async ({ message = '' }) => {
  await navigator.clipboard.writeText(message);
  return { action: 'sharedAction' };
};
Linking.openSettings = async () => {};

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
