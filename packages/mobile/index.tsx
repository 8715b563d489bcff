import { registerApp } from './src/registerApp';
import { openDeviceStore } from './src/db/expoSqlite';
import { deviceClock } from './src/services/clock';
import { expoKeepAwake } from './src/services/expoKeepAwake';
import { expoSharing } from './src/services/expoSharing';
import { createExpoSound } from './src/services/expoSound';
import { NativeDatePicker } from './src/services/NativeDatePicker';

registerApp({
    openStore: openDeviceStore,
    clock: deviceClock,
    sound: createExpoSound(),
    keepAwake: expoKeepAwake,
    sharing: expoSharing,
    DatePicker: NativeDatePicker,
});
