import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { board, radius, space } from '../../styles/theme';
import { Icon } from '../common';

interface SwipeToDeleteProps {
    /** What the row shows now. A list recycles its rows, and one must not come back open. */
    id: string;
    /** Asks first. The row stays open until it settles. */
    onDelete: () => Promise<void>;
    /** A swipe made with a mouse ends in a click, which the row must ignore. */
    children: (isSwiping: boolean) => ReactNode;
}

const renderBin = (): ReactNode => (
    <View style={styles.action}>
        <View style={styles.bin}>
            <Icon name="trash-can-outline" size={28} color={board.white} />
        </View>
    </View>
);

export function SwipeToDelete({ id, onDelete, children }: SwipeToDeleteProps): ReactNode {
    const row = useRef<SwipeableMethods>(null);
    const [swipedId, setSwipedId] = useState<string | null>(null);

    useLayoutEffect(() => row.current?.reset(), [id]);

    const noteNewTouch = (): boolean => {
        setSwipedId(null);
        return false;
    };
    const askToDelete = async (): Promise<void> => {
        await onDelete();
        row.current?.close();
    };

    return (
        <Swipeable
            ref={row}
            overshootFriction={4}
            renderRightActions={renderBin}
            onSwipeableOpenStartDrag={() => setSwipedId(id)}
            onSwipeableWillOpen={askToDelete}
            onSwipeableClose={() => setSwipedId(null)}
            childrenContainerStyle={styles.content}
        >
            <View onStartShouldSetResponderCapture={noteNewTouch}>{children(swipedId === id)}</View>
        </Swipeable>
    );
}

const styles = StyleSheet.create({
    content: { paddingHorizontal: space.md },
    action: { width: 96, paddingRight: space.md },
    bin: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg, backgroundColor: board.red },
});
