import type { ReactNode } from 'react';
import { Page } from '@/components';

export function Root(): ReactNode {
  return <Page title="Dairy Management" />;
}
