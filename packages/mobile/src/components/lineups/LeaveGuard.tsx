import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useWatch } from 'react-hook-form';
import { useDialogs } from '../../state/dialogs';
import { useWords } from '../../state/settings';
import type { LineupForm, LineupValues } from './lineupValues';

interface LeaveGuardProps {
    form: LineupForm;
    isUnsaved: (values: LineupValues) => boolean;
}

/** Asks before unsaved text is left behind. It is a component so that watching every field redraws nothing else. */
export function LeaveGuard({ form, isUnsaved }: LeaveGuardProps): null {
    const { t } = useWords();
    const { confirm } = useDialogs();
    const navigation = useNavigation();
    const [A, B] = useWatch({ control: form.control, name: ['A', 'B'] });

    usePreventRemove(isUnsaved({ A, B }), async ({ data }) => {
        const question = { title: t('lineups.leave.title'), message: t('lineups.leave.message') };
        if (await confirm({ ...question, label: t('lineups.leave.discard'), isDestructive: true }))
            navigation.dispatch(data.action);
    });
    return null;
}
