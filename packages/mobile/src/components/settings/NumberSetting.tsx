import { useRef, useState, type ReactNode } from 'react';
import { useSettings, useWords } from '../../state/settings';
import { InlineError } from '../common';
import { NumberStepper } from '../setup/NumberStepper';
import { numberError, NUMBERS, readNumber, writeNumber, type NumberName } from '../setup/numberText';
import { useSaveSetting } from './useSaveSetting';

/** A number that saves as it is stepped or typed. */
export function NumberSetting({ name }: { name: NumberName }): ReactNode {
    const words = useWords();
    const stored = useSettings()[name];
    const { save, error } = useSaveSetting();
    // Runs ahead of the store, so that quick steps build on one another.
    const [draft, setDraft] = useState<{ text: string } | null>(null);
    const beforeTyping = useRef<number | null>(null);
    const shown = draft?.text ?? writeNumber(name, stored);
    const typingError = numberError(name, shown, words);

    const enter = async (text: string, how: 'typed' | 'stepped'): Promise<void> => {
        const entry = { text };
        setDraft(entry);
        beforeTyping.current = how === 'typed' ? (beforeTyping.current ?? readNumber(name, shown) ?? stored) : null;
        // "20" is typed by way of "2", so a value that turns out invalid takes back what its start had saved.
        const isSaved = await save({ [name]: readNumber(name, text) ?? beforeTyping.current ?? stored });
        const isSettled = beforeTyping.current === null && readNumber(name, text) !== null;
        if (!isSaved || isSettled) setDraft((latest) => (latest === entry ? null : latest));
    };

    const endTyping = (): void => {
        beforeTyping.current = null;
        if (readNumber(name, shown) === stored) setDraft(null);
    };

    return (
        <>
            <NumberStepper
                name={name}
                testID={`setting-${NUMBERS[name].testID}`}
                value={shown}
                error={typingError}
                returnKeyType="done"
                onChangeText={(text) => enter(text, 'typed')}
                onStep={(text) => enter(text, 'stepped')}
                onBlur={endTyping}
            />
            <InlineError message={error} />
        </>
    );
}
