import { AppText } from '@/components/ui/app-text';
import { usePendingImports } from '@/hooks/use-pending-imports';

export function PendingImports() {
  const { uploads, items } = usePendingImports();
  return [...uploads, ...items].map(({ id, title }) => <AppText key={id}>{title}</AppText>);
}
