import { registerApp } from './src/registerApp';
import { openDeviceStore } from './src/db/expoSqlite';
import { deviceClock } from './src/services/clock';
import { expoKeepAwake } from './src/services/expoKeepAwake';
import { createExpoSound } from './src/services/expoSound';
import { NativeDatePicker } from './src/services/NativeDatePicker';

registerApp({
    openStore: openDeviceStore,
    clock: deviceClock,
    sound: createExpoSound(),
    keepAwake: expoKeepAwake,
    DatePicker: NativeDatePicker,
});
