import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { startDiagnostics } from './src/store/device/diagnostics';

startDiagnostics();
AppRegistry.registerComponent(name, () => App);
