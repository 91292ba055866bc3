import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';

function Note() {
  const [step, setStep] = useState<'writing' | 'asking' | 'closed'>('writing');
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet visible={step !== 'closed'} title="Note" onClose={() => setStep('asking')}>
        <ConfirmDialog
          visible={step === 'asking'}
          title="Discard it?"
          confirmLabel="Discard"
          onConfirm={() => setStep('closed')}
          onCancel={() => setStep('writing')}
        />
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const inFront = () => screen.queryAllByRole('heading').at(-1)?.props.children;

test('a sheet opens over another and closes with it, and on iOS the two share one modal', () => {
  render(<Note />);
  press('Close');
  expect(inFront()).toBe('Discard it?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);

  press('Not now');
  expect(inFront()).toBe('Note');

  press('Close');
  press('Discard');
  expect(inFront()).toBeUndefined();
});
