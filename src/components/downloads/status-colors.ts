import type { ColorName } from '@/constants/theme';
import type { DownloadState } from '@/types/downloads';

export const STATUS_COLORS: Record<DownloadState['status'], ColorName> = {
  absent: 'textSecondary',
  waiting: 'textSecondary',
  downloading: 'accent',
  stored: 'success',
  failed: 'danger',
};
