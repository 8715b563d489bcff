import type { TextInputProps } from 'react-native';
import { useWords } from '../../state/settings';
import { useAppTheme } from '../../styles/theme';

/** The iOS keyboard's props. Its number pads have no return key, and get a Done button only if given this label. */
export function useKeyboardProps(): Pick<TextInputProps, 'keyboardAppearance' | 'inputAccessoryViewButtonLabel'> {
    const { t } = useWords();
    const { dark } = useAppTheme();
    return { keyboardAppearance: dark ? 'dark' : 'light', inputAccessoryViewButtonLabel: t('common.done') };
}
