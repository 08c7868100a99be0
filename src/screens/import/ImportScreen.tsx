import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/routes';

import { ImportFlow } from './ImportFlow';

export function ImportScreen({ route }: RootScreenProps<'Import'>) {
  const { files } = route.params;

  return (
    <Screen>
      {/* Choosing other files replaces the params, and the flow starts again. */}
      <ImportFlow key={files.map((file) => file.uri).join()} pickedFiles={files} />
    </Screen>
  );
}
