import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';

type Show = (cover: ReactNode) => void;

/** True inside a hidden view. Android shows a modal there all the same. */
export const ConcealedContext = createContext(false);

const LayerContext = createContext<Show | null>(null);

/** iOS freezes when a modal closes under another, so there an inner overlay covers the outer one. */
function Layer({ children }: { children: ReactNode }): ReactElement {
  const [cover, show] = useState<ReactNode>(null);
  return (
    <>
      <View className="flex-1" aria-hidden={cover !== null}>
        <LayerContext value={show}>{children}</LayerContext>
      </View>
      {cover !== null && (
        <View className="absolute inset-0">
          <Layer>{cover}</Layer>
        </View>
      )}
    </>
  );
}

function Cover({ show, children }: { show: Show; children: ReactNode }): null {
  useEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    show(children);
    return () => show(null);
  }, [show, children]);
  return null;
}

type OverlayProps = { visible: boolean; label: string; onClose: () => void; children: ReactNode };

/** A see-through modal over the whole screen, which may hold another. */
export function Overlay({ visible, label, onClose, children }: OverlayProps): ReactNode {
  const concealed = useContext(ConcealedContext);
  const show = useContext(LayerContext);
  if (show) return visible && <Cover show={show}>{children}</Cover>;

  return (
    <Modal
      visible={visible && !concealed}
      aria-label={label}
      onRequestClose={onClose}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      {Platform.OS === 'ios' ? <Layer>{children}</Layer> : children}
    </Modal>
  );
}
