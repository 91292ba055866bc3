import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shadows } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/device/use-announcement';
import { classNames } from '@/utils/class-names';

import { Icon } from './icon';
import { Text } from './text';

const VISIBLE_MS = 5000;
const TAB_BAR_CLEARANCE = 92;

type Toast = { message: string; failed: boolean };
type Toaster = { show: (message: string) => void; error: (message: string) => void };

const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider above it.');
  return toaster;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const toaster = useMemo<Toaster>(
    () => ({
      show: (message) => setToast({ message, failed: false }),
      error: (message) => setToast({ message, failed: true }),
    }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      <View
        role="status"
        className="pointer-events-none absolute inset-x-gutter items-center"
        style={{ bottom: insets.bottom + TAB_BAR_CLEARANCE }}
      >
        {toast && (
          <View
            className={classNames(
              'w-full max-w-dialog flex-row items-center gap-2.5 rounded-button px-4 py-3',
              toast.failed ? 'bg-danger' : 'bg-ink',
            )}
            style={{ boxShadow: shadows.floating }}
          >
            <Icon name={toast.failed ? 'alert-circle' : 'checkmark-circle'} tone="inverse" />
            <Text tone="inverse" weight="medium" className="flex-1">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}
