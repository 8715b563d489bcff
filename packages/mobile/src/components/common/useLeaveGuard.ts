import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useDialogs } from '../../state/dialogs';
import { useWords } from '../../state/settings';

/** Asks before a form's unsaved text is left behind, however the screen is left. */
export function useLeaveGuard(isUnsaved: boolean): void {
    const { t } = useWords();
    const { confirm } = useDialogs();
    const navigation = useNavigation();
    usePreventRemove(isUnsaved, async ({ data }) => {
        const discards = await confirm({
            title: t('setup.unsaved.title'),
            message: t('setup.unsaved.message'),
            label: t('setup.unsaved.discard'),
            isDestructive: true,
        });
        if (discards) navigation.dispatch(data.action);
    });
}
