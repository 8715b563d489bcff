import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../../common';

interface SheetTextFieldProps extends TextFieldProps {
    initialText: string | undefined;
    onChangeText: (text: string) => void;
}

/** Holds its own text. The form's copy reaches a sheet one render late, which would make the cursor jump. */
export function SheetTextField({ initialText = '', onChangeText, ...field }: SheetTextFieldProps): ReactNode {
    const [text, setText] = useState(initialText);
    const change = (typed: string): void => {
        setText(typed);
        onChangeText(typed);
    };
    return <TextField {...field} value={text} onChangeText={change} />;
}
