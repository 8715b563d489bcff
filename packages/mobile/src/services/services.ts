import { createContext, type ComponentType } from 'react';
import type { MatchStore } from '../db/store';
import { useProvided } from '../state/useProvided';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { KeepAwake } from './keepAwake';
import type { Sharing } from './sharing';
import type { Sound } from './sound';

/** All that the app needs from a device. An entry point hands it in. */
export interface Services {
    openStore(): Promise<MatchStore>;
    readonly clock: Clock;
    readonly sound: Sound;
    readonly keepAwake: KeepAwake;
    readonly sharing: Sharing;
    /** Asks for a day for as long as it is mounted. */
    readonly DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services => useProvided(ServicesContext);
