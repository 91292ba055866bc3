// The keyboard, icon and autofill hint of each field that the account forms share.
import type { TextFieldProps } from '@/components/ui/text-field';

export const inputs = {
  email: {
    label: 'Email',
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  phone: { label: 'Mobile number', icon: 'call-outline', inputMode: 'tel', autoComplete: 'tel' },
  password: {
    label: 'Password',
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'current-password',
  },
  newPassword: {
    label: 'Password',
    icon: 'lock-closed-outline',
    secureTextEntry: true,
    autoComplete: 'new-password',
    hint: 'At least 8 characters.',
  },
  code: {
    label: 'Code',
    icon: 'keypad-outline',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    autoFocus: true,
  },
} satisfies Record<string, TextFieldProps>;
