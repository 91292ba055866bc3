import { screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { PushGatewayContext } from '@/hooks/push/push-gateway';
import { api, openApp } from './support/phone';

jest.mock('expo-notifications', () => {
  throw new Error('Not in Expo Go');
});

test('the app starts where the notifications library throws on loading', async () => {
  const gateway = { register: jest.fn(), onReceive: jest.fn() };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PushGatewayContext value={gateway}>{children}</PushGatewayContext>
  );
  await openApp('/settings', api.addSubstitute(), { wrapper });

  expect(await screen.findByRole('switch', { name: 'Push' })).toBeDisabled();
  expect(gateway.register).not.toHaveBeenCalled();
});
