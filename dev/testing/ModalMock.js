import { useEffect, useRef } from 'react';
import { View } from 'react-native';

/** Calls `onDismiss` after hiding, as iOS does. The Jest preset's Modal never calls it. */
export default function ModalMock({ visible = true, onDismiss, ...viewProps }) {
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    if (wasVisibleRef.current && !visible) onDismiss?.();
    wasVisibleRef.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View {...viewProps} /> : null;
}
