import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext, type Services } from './services/services';

const routes = require.context('../app');

/** Starts the app on the services that an entry point hands in. */
export function registerApp(services: Services): void {
    void preventAutoHideAsync();
    registerRootComponent(function Campana() {
        return (
            <ServicesContext value={services}>
                <ExpoRoot context={routes} />
            </ServicesContext>
        );
    });
}
