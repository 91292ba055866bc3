import type { StatusTone } from '@/constants/theme';

export const statusSurfaces: Record<StatusTone, string> = {
  info: 'border-info-line bg-info-tint',
  success: 'border-success-line bg-success-tint',
  warning: 'border-warning-line bg-warning-tint',
  danger: 'border-danger-line bg-danger-tint',
  neutral: 'border-neutral-line bg-neutral-tint',
};
