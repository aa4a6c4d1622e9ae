import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

const CANCEL_DISTANCE = 96;

interface HoldCallbacks {
  onStart(): void;
  onRelease(): void;
  /** The finger lifted at least CANCEL_DISTANCE from where it landed. */
  onCancel(): void;
  /** The system took the touch, such as for an incoming call. */
  onInterrupt(): void;
}

interface HoldGesture {
  /** A release now would cancel. Sliding back clears this. */
  isCancelPending: boolean;
  handlers: ViewProps;
}

export function useHoldGesture({ onStart, onRelease, onCancel, onInterrupt }: HoldCallbacks): HoldGesture {
  const origin = useRef({ pageX: 0, pageY: 0 });
  const [isCancelPending, setIsCancelPending] = useState(false);

  function isPastCancelDistance({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    return Math.hypot(pageX - origin.current.pageX, pageY - origin.current.pageY) >= CANCEL_DISTANCE;
  }

  return {
    isCancelPending,
    handlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent: { pageX, pageY } }) {
        origin.current = { pageX, pageY };
        onStart();
      },
      onResponderMove: (event) => setIsCancelPending(isPastCancelDistance(event)),
      onResponderRelease(event) {
        setIsCancelPending(false);
        if (isPastCancelDistance(event)) onCancel();
        else onRelease();
      },
      onResponderTerminate() {
        setIsCancelPending(false);
        onInterrupt();
      },
    },
  };
}
