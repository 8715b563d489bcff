import { useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../common';
import type { LineupForm, LineupValues } from './lineupValues';

interface LeaveGuardProps {
    form: LineupForm;
    isUnsaved: (values: LineupValues) => boolean;
}

/** A separate component, so that subscribing to every field re-renders nothing else. */
export function LeaveGuard({ form, isUnsaved }: LeaveGuardProps): null {
    const [A, B] = useWatch({ control: form.control, name: ['A', 'B'] });
    useLeaveGuard(isUnsaved({ A, B }));
    return null;
}
