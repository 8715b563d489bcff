import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { wordsIn } from '../../src/i18n/words';
import { NativeDatePicker } from '../../src/services/NativeDatePicker';
import { WordsContext } from '../../src/state/settings';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: () => null,
    DateTimePickerAndroid: { open: jest.fn() },
}));

// The real Sheet needs the router and an open database.
jest.mock('../../src/components/common', () => ({
    Button: jest.requireActual('../../src/components/common/Button').Button,
    Sheet: ({ children, footer }) => (
        <>
            {children}
            {footer}
        </>
    ),
}));

const INITIAL_DATE = new Date(2027, 0, 7, 12);
const PICKED_DATE = new Date(2027, 1, 9, 12);

function renderPicker() {
    const handlers = { onPick: jest.fn(), onCancel: jest.fn() };
    render(
        <WordsContext value={wordsIn('en')}>
            <NativeDatePicker value={INITIAL_DATE} label="Date" {...handlers} />
        </WordsContext>
    );
    return handlers;
}

if (Platform.OS === 'android') {
    const openDialog = jest.mocked(DateTimePickerAndroid.open);

    it('reports the picked date', () => {
        openDialog.mockImplementation(({ onValueChange }) => onValueChange?.({} as never, PICKED_DATE));
        expect(renderPicker().onPick.mock.calls).toEqual([[PICKED_DATE]]);
    });

    it.each(['onDismiss', 'onError'])("cancels on the dialog's %s", (callbackName) => {
        openDialog.mockImplementation((options) => options[callbackName]());
        expect(renderPicker().onCancel).toHaveBeenCalledTimes(1);
    });
} else {
    it('reports the picked date at Done only', () => {
        const { onPick } = renderPicker();
        fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, PICKED_DATE);
        expect(onPick).not.toHaveBeenCalled();
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
        expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
    });
}
