import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { type Services, ServicesContext } from '@/services';
import { startApp } from '@/start-app';

const routes = require.context('./app');

export function registerApp(services: Services, apiUrl: string): void {
  void preventAutoHideAsync();
  void startApp(services, apiUrl);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
