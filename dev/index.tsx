import '@expo/metro-runtime';
import { registerApp } from '@campana/mobile/src/registerApp';
import { deviceClock } from '@campana/mobile/src/services/clock';
import { expoKeepAwake } from '@campana/mobile/src/services/expoKeepAwake';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserSharing } from './standIns/browserSharing';
import { createBrowserSound } from './standIns/browserSound';
import { openBrowserStore } from './standIns/openBrowserStore';

registerApp({
    openStore: openBrowserStore,
    clock: deviceClock,
    sound: createBrowserSound(),
    keepAwake: expoKeepAwake,
    sharing: browserSharing,
    DatePicker: BrowserDatePicker,
});
