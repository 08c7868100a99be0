import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRootNavigation } from '@/hooks/ui/useRootNavigation';

interface StepHeaderProps {
  title: string;
  /** Returns to the preview. Without it, the button closes the import. */
  onBack?: () => void;
}

export function StepHeader({ title, onBack }: StepHeaderProps) {
  const navigation = useRootNavigation();

  return (
    <ScreenHeader
      title={title}
      backKind={onBack ? 'back' : 'close'}
      onBack={onBack ?? (() => navigation.goBack())}
    />
  );
}
